import { expect, onTestFinished, test, vi } from 'vitest'
import { simulatedLeague, startStandIn } from '../index.js'

const OPENING = Date.parse('2026-11-06T00:52:20Z')

async function hostWith(options) {
  vi.useFakeTimers({ toFake: ['Date'], now: OPENING })
  const league = simulatedLeague({ weeks: 1, speed: 1 })
  const standIn = await startStandIn(league, options)
  onTestFinished(() => standIn.close().then(() => vi.useRealTimers()))
  async function scoreAt(seconds) {
    vi.setSystemTime(OPENING + seconds * 1000)
    const reply = await fetch(`${standIn.leagueUrl}/score/${league.today}`)
    return { ...Object.fromEntries(reply.headers), status: reply.status, body: await reply.text() }
  }
  return { standIn, scoreAt }
}

test('an edition is the league as it stood at the turnover, for 20 s', async () => {
  const { standIn, scoreAt } = await hostWith({ editions: {} })
  const first = await scoreAt(5.9)
  expect(first).toMatchObject({
    'cache-control': 'no-transform, max-age=19, s-maxage=19',
    age: '5',
    etag: 'W/"6aed24d8--gzip"',
  })
  expect(await scoreAt(19.9)).toMatchObject({ age: '19', body: first.body })
  expect((await scoreAt(20)).body).not.toBe(first.body)

  standIn.failWith('noStore')
  expect(await scoreAt(0)).toMatchObject({ 'cache-control': 'no-store', body: first.body })
  expect((await scoreAt(5.9)).body).not.toBe(first.body)
})

test('a request past the limit brings a block that counts down', async () => {
  const { scoreAt } = await hostWith({ limit: { burst: 2 } })
  const waits = []
  for (const second of [0, 0, 1, 1, 31, 61]) waits.push((await scoreAt(second))['retry-after'])
  expect(waits).toEqual([undefined, undefined, undefined, '60', '30', undefined])
})
