import axios from 'axios'
import { io } from 'socket.io-client'

const TIMEOUT_MS = 10_000
export const MAX_BACKOFF_MS = 60_000

export const createClient = (url) =>
  axios.create({
    baseURL: url,
    timeout: TIMEOUT_MS,
    // A captive portal's page must fail, rather than pass as an empty reply.
    responseType: 'json',
    transitional: { silentJSONParsing: false, clarifyTimeoutError: true },
  })

export const createSocket = (url) =>
  io(url, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelayMax: MAX_BACKOFF_MS,
  })

// Android reports its timeout as a network error, with OkHttp's message as the reply's text.
const isTimeout = (error) =>
  error.code === 'ETIMEDOUT' || (!error.response && error.request?.responseText === 'timeout')

/** Why a read failed, in the three kinds that the app treats differently. */
export function describeFailure(error) {
  if (isTimeout(error)) return { cause: 'slow' }
  if (error.isAxiosError && !error.response) return { cause: 'unreachable' }
  const message = error.response?.data?.message
  return {
    cause: 'refused',
    status: error.response?.status,
    message: typeof message === 'string' ? message : undefined,
  }
}
