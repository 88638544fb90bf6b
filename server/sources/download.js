import { fetch } from 'undici'

async function readText(body, maxBytes) {
  const chunks = []
  let size = 0
  for await (const chunk of body ?? []) {
    size += chunk.length
    if (size > maxBytes) throw new Error(`the reply is over ${maxBytes} bytes`)
    chunks.push(chunk)
  }
  return Buffer.concat(chunks).toString()
}

/** One GET, bounded in time and in unzipped size. Its errors read as the end of a sentence. */
export async function download(
  url,
  { userAgent, timeoutMs, maxBytes, signal, redirect, dispatcher },
) {
  const request = new AbortController()
  const cancel = () => request.abort(new Error('the request was cancelled'))
  const timer = setTimeout(
    () => request.abort(new Error(`no complete reply within ${timeoutMs / 1000} s`)),
    timeoutMs,
  )
  // AbortSignal.any() would keep every finished request alive for as long as `signal` lives.
  signal?.addEventListener('abort', cancel)
  try {
    signal?.throwIfAborted()
    const headers = { 'user-agent': userAgent }
    const sentAt = performance.now()
    const reply = await fetch(url, { headers, redirect, dispatcher, signal: request.signal })
    const answeredAt = performance.now()
    const text = await readText(reply.body, maxBytes)
    return { status: reply.status, headers: reply.headers, text, sentAt, answeredAt }
  } catch (error) {
    if (!error.cause) throw error
    throw new Error(`the connection failed (${error.cause.code ?? error.cause.message})`)
  } finally {
    clearTimeout(timer)
    signal?.removeEventListener('abort', cancel)
  }
}

/** `Retry-After`, which is either seconds or a date, in ms from now. NaN if a reply has none. */
export function retryAfterMs(headers) {
  const value = headers.get('retry-after')
  return /^\d+$/.test(value) ? value * 1000 : Date.parse(value) - Date.now()
}
