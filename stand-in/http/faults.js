import { setTimeout as sleep } from 'node:timers/promises'
import { challengePage } from '../puckpedia/pages.js'
import { html, json, toReply } from './replies.js'

const OLD_EDITIONS_BACK = 30

const errorPage = (title) => `<!DOCTYPE html><html><body><h1>${title}</h1></body></html>`

const firstHalf = (reply) => reply.body.slice(0, reply.body.length / 2)

const stale = (reply, { back = 1 }, { earlier }) => earlier.at(-1 - back) ?? earlier[0] ?? reply

const uncached =
  (cacheControl) =>
  (reply, options, { fresh }) => ({
    ...toReply(fresh()),
    headers: { 'cache-control': cacheControl },
  })

/** Each fault takes the reply that was due and returns the one to send in its place. */
export const FAULTS = {
  rateLimited: (reply, { retryAfter = 1 }) => ({
    ...html(errorPage('Too Many Requests'), 429),
    headers: retryAfter === null ? {} : { 'retry-after': retryAfter },
  }),
  forbidden: () => html(errorPage('Access Denied'), 403),
  serverError: () => html(errorPage('Internal Server Error'), 500),
  html: () => html(errorPage('We will be right back')),
  challenge: (reply, { status = 403 }) => html(challengePage(), status),
  cutShort: (reply) => ({ ...reply, body: firstHalf(reply) }),
  neverEnds: (reply) => ({ ...reply, body: firstHalf(reply), leaveOpen: true }),
  slow: (reply, { delay = 20_000 }) => sleep(delay, reply, { ref: false }),
  stale,
  oldEdition: (...args) => ({ ...stale(...args), editionsBack: OLD_EDITIONS_BACK }),
  maxAgeZero: uncached('no-transform, max-age=0, s-maxage=0'),
  noStore: uncached('no-store'),
  longCached: (reply, { age = 400 }) => ({
    ...reply,
    headers: { 'cache-control': `max-age=${age + 3600}`, age },
  }),
  playsGone: (reply) =>
    reply.body.includes('"plays":') ? json({ ...JSON.parse(reply.body), plays: [] }) : reply,
}
