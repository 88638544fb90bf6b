import { retryAfterMs } from '../../download.js'
import { BlockedError } from '../errors.js'

const BLOCKING_STATUSES = [401, 403, 429]
const LONGEST_RETRY_AFTER_MS = 24 * 60 * 60_000

// Ordinary pages mention Cloudflare too, so only a challenge's own marks count.
const CHALLENGE_MARKS = /<title>\s*Just a moment|_cf_chl_opt/

const pauseFor = (headers) => Math.min(retryAfterMs(headers) || 0, LONGEST_RETRY_AFTER_MS)

export function throwIfBlocked({ status, headers, text }) {
  if (headers.get('cf-mitigated') === 'challenge' || CHALLENGE_MARKS.test(text)) {
    throw new BlockedError('PuckPedia answered with a challenge page', pauseFor(headers))
  }
  if (BLOCKING_STATUSES.includes(status)) {
    throw new BlockedError(`PuckPedia refused us with HTTP ${status}`, pauseFor(headers))
  }
}
