import fc from 'fast-check'
import { expect, test } from 'vitest'

import { createEditions } from './editions.js'

const EDITION_MS = 20_000
const SCOREBOARD = { isUrgent: true, setsBeat: true }

/** Follows a scoreboard that turns over at `league.offset`, which a test may change as it goes. */
function follow(league) {
  const editions = createEditions({ second: 1000 })
  let sentAt = 1_000_000
  let held = null

  return function read(count) {
    const asks = []
    while (asks.filter(({ isRepeat }) => !isRepeat).length < count) {
      const { offset, roundTrip = 200, control = 'max-age=19', length = EDITION_MS } = league
      const since = sentAt + roundTrip / 2 - offset
      const [edition, lateness] = [Math.floor(since / length), since % length]
      const age = /max-age=[1-9]/.test(control) ? Math.floor(lateness / 1000) : 0
      const headers = new Headers({ 'cache-control': control, age })
      const answeredAt = sentAt + roundTrip
      const copy = editions.note({ headers, sentAt, answeredAt }, SCOREBOARD)
      const isRepeat = copy.isCached && edition === held
      asks.push({ lateness, isRepeat, sentAt })
      held = edition
      sentAt = Math.max(answeredAt, editions.nextAfter(copy, { isRepeat }))
    }
    const fresh = asks.filter(({ isRepeat }) => !isRepeat)
    return {
      worst: Math.max(...fresh.map(({ lateness }) => lateness)),
      repeats: asks.length - count,
      meanGap: (fresh.at(-1).sentAt - fresh[0].sentAt) / (count - 1),
    }
  }
}

const anyOffset = fc.nat(EDITION_MS)

test('wherever the turnover is, and wherever it moves, it is soon met within 0.4 s', () => {
  const roundTrips = fc.integer({ min: 2, max: 900 })
  const property = fc.property(anyOffset, anyOffset, roundTrips, (first, second, roundTrip) => {
    const league = { offset: first, roundTrip }
    const read = follow(league)
    for (const [offset, toLearn] of [
      [first, 4],
      [first - 700, 34],
      [second, 34],
    ]) {
      league.offset = offset
      read(toLearn)
      const { worst, repeats, meanGap } = read(60)
      expect(worst).toBeLessThanOrEqual(Math.max(400, roundTrip))
      expect(repeats).toBeLessThanOrEqual(3)
      expect(meanGap).toBeCloseTo(EDITION_MS, -2)
    }
  })
  fc.assert(property, { seed: 1 })
})

test.each(['max-age=0', 'no-store', 'max-age=14'])('the beat is kept through %s', (control) => {
  const league = { offset: 7300 }
  const read = follow(league)
  read(5)
  league.control = control
  expect(read(6)).toMatchObject({ repeats: 0, meanGap: EDITION_MS })
})

test('one copy that claims a long life slows no reading but the next', () => {
  const league = { offset: 7300 }
  const read = follow(league)
  read(5)
  league.control = 'max-age=59'
  read(1)
  league.control = 'max-age=19'
  expect(read(6)).toMatchObject({ repeats: 0, meanGap: EDITION_MS })
})

test('a copy from a long cache is held for an edition, however old it is', () => {
  const editions = createEditions({ second: 1000 })
  const note = (control, age) => {
    const headers = new Headers({ 'cache-control': control, age })
    return editions.note({ headers, sentAt: 0, answeredAt: 0 }, SCOREBOARD)
  }
  note('max-age=19', 0)
  expect(note('max-age=3600', 400).expiresBy).toBe(EDITION_MS)
})

test('editions of another length are followed too', () => {
  const read = follow({ offset: 1234, length: 10_000, control: 'max-age=9' })
  read(4)
  expect(read(10)).toMatchObject({ repeats: 0, meanGap: 10_000 })
})

test.each(['', 'no-store', 'max-age=0', 'max-age=86400', 'max-age=soon'])(
  'a league that has only ever said "%s" has no editions',
  (control) => {
    const editions = createEditions({ second: 1000 })
    const headers = new Headers({ 'cache-control': control, age: 'old' })
    const copy = editions.note({ headers, sentAt: 0, answeredAt: 9 }, SCOREBOARD)
    expect(editions.nextAfter(copy, {})).toBeNull()
  },
)
