export const json = (value) => ({
  status: 200,
  type: 'application/json',
  body: JSON.stringify(value),
})

export const html = (body, status = 200) => ({ status, type: 'text/html; charset=utf-8', body })

const text = (body) => ({ status: 200, type: 'text/plain; charset=utf-8', body })

const notFound = () => html('<!DOCTYPE html><h1>404 Not Found</h1>', 404)

/** A reply for whatever a route or a test gave: nothing, text, or a value to send as JSON. */
export function toReply(content) {
  if (content === undefined || content === null) return notFound()
  if (typeof content !== 'string' && !Buffer.isBuffer(content)) return json(content)
  const body = String(content)
  if (/^\s*[[{]/.test(body)) return { ...json(), body }
  return /^\s*</.test(body) ? html(body) : text(body)
}
