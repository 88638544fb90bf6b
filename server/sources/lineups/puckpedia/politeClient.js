import { setTimeout as sleep } from 'node:timers/promises'
import robotsParser from 'robots-parser'
import { download } from '../../download.js'
import { BlockedError, SourceDownError } from '../errors.js'
import { throwIfBlocked } from './blocks.js'

const DEFAULT_GAP_MS = 1000
const LONGEST_CRAWL_DELAY_MS = 24 * 60 * 60_000
const ROBOTS_LIFETIME_MS = 60 * 60_000
const MAX_REDIRECTS = 3
const LIMITS = { timeoutMs: 15_000, maxBytes: 5_000_000 }

// Errors reach `/health`, and the rest of the path may hold a proxy's key.
const nameOf = ({ pathname }) => pathname.slice(pathname.lastIndexOf('/'))

/** Gets pages under `url` with pauses between requests, and only those that robots.txt allows. */
export function createPoliteClient({ url, userAgent }) {
  const base = new URL(url.endsWith('/') ? url : `${url}/`)
  const robotsUrl = new URL('/robots.txt', base)
  let robots = null
  let robotsExpireAt = 0
  let lastReplyAt = 0

  async function request(target, { signal, gapMs = DEFAULT_GAP_MS }) {
    const crawlDelayMs = (robots?.getCrawlDelay(userAgent) ?? 0) * 1000
    const pause = Math.max(gapMs, Math.min(crawlDelayMs, LONGEST_CRAWL_DELAY_MS))
    await sleep(Math.max(0, lastReplyAt + pause - Date.now()), undefined, { signal })
    try {
      const reply = await download(target.href, {
        ...LIMITS,
        userAgent,
        signal,
        redirect: 'manual',
      })
      throwIfBlocked(reply)
      return reply
    } finally {
      lastReplyAt = Date.now()
    }
  }

  /** Redirects are followed here, so that each address is vetted before it is asked for. */
  async function follow(start, isAllowed, options) {
    let target = start
    for (let hop = 0; hop <= MAX_REDIRECTS; hop++) {
      if (target.origin !== base.origin) throw new Error(`redirected away to ${target.origin}`)
      if (!isAllowed(target)) throw new Error(`robots.txt forbids reading ${nameOf(start)}`)
      const reply = await request(target, options)
      const location = reply.status >= 300 && reply.status < 400 && reply.headers.get('location')
      if (!location) return reply
      target = new URL(location, target)
    }
    throw new Error(`too many redirects from ${nameOf(start)}`)
  }

  /** As RFC 9309 has it: a missing file allows everything, and an unreadable one nothing. */
  async function readRobots(options) {
    try {
      const { status, text } = await follow(robotsUrl, () => true, options)
      if (status >= 500) throw new Error(`HTTP ${status}`)
      return robotsParser(robotsUrl.href, status === 200 ? text : '')
    } catch (error) {
      if (error instanceof BlockedError) throw error
      throw new SourceDownError(`robots.txt could not be read: ${error.message}`, { cause: error })
    }
  }

  async function get(path, options = {}) {
    if (Date.now() >= robotsExpireAt) {
      robots = await readRobots(options)
      robotsExpireAt = Date.now() + ROBOTS_LIFETIME_MS
    }
    const page = new URL(path, base)
    const isAllowed = (target) => robots.isAllowed(target.href, userAgent)
    const { status, text } = await follow(page, isAllowed, options)
    if (status !== 200) throw new Error(`${nameOf(page)} answered HTTP ${status}`)
    return text
  }

  return { get }
}
