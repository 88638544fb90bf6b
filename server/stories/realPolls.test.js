import { describe, expect, test } from 'vitest'

import { elapsedTime, playTime } from '#rules'

import { recordedLeague } from '../../stand-in/index.js'
import { playByPlay } from '../sources/league/index.js'
import { Tracker } from '../live/tracker.js'
import { PACE } from '../pace.js'
import {
  RECORDED_SEASON,
  hasRecordings,
  readRecording,
  recordingsIn,
} from '../testing/recordings.js'

const POLL_MS = 10_000
const [RANGERS, HURRICANES] = ['3', '12']

/** What the card would show after each play-by-play reply, one poll apart. */
function watch(replies) {
  let tracker
  return replies.map((reply, poll) => {
    const at = poll * POLL_MS
    const record = playByPlay.read(reply)
    tracker ??= new Tracker(record.header, at, { pace: PACE })
    tracker.offerHeader(record.header, at)
    tracker.offerRecord(record, at)
    return {
      ...tracker.badges,
      shotsAndGoals: tracker.record.shotsAndGoals,
      header: tracker.header,
    }
  })
}

describe.skipIf(!hasRecordings)('real power plays', () => {
  test('68 flickering polls give steady badges, and a shot taken back', () => {
    const polls = watch(recordingsIn('live/sequence-2023030221-play-by-play').map(readRecording))
    const expectedPowerPlay = (poll) => {
      if (poll >= 9 && poll <= 32) return RANGERS
      return poll >= 48 ? HURRICANES : null
    }
    const rangersShots = (poll) =>
      polls[poll].shotsAndGoals.filter((play) => play.teamId === RANGERS).length

    expect(polls).toHaveLength(68)
    expect(polls.filter((shown) => shown.emptyNetTeamId !== null)).toEqual([])
    expect(polls.map((shown) => shown.ppTeamId)).toEqual(
      polls.map((_, poll) => expectedPowerPlay(poll)),
    )
    expect(polls[50].ppStrength).toBe('5-on-4')
    expect([rangersShots(52), rangersShots(53)]).toEqual([5, 4])
    expect(polls[67].shotsAndGoals.at(-1)).toMatchObject({ teamId: HURRICANES, playerId: null })
  })

  test.each([
    ['five on three', '2023020017'],
    ['a major', '2023020031'],
    ['a double minor', '2023020091'],
  ])('%s stays lit through its goal', async (_, gameId) => {
    const { gameDate: date } = readRecording(`season/20232024/play-by-play/${gameId}.json.gz`)
    let now = Date.now()
    const league = await recordedLeague({
      folder: RECORDED_SEASON,
      date,
      games: [gameId],
      now: () => now,
    })
    const replies = []
    for (; !league.isOver(); now += POLL_MS) replies.push(league.tonight[0].playByPlay())
    const polls = watch(replies)

    // The whistle of each power-play goal after which the feed's power play goes on.
    const surviving = polls.filter(({ shotsAndGoals, header }) => {
      const goal = shotsAndGoals.at(-1)
      const isItsWhistle =
        goal?.isGoal && !header.isClockRunning && elapsedTime(header) === playTime(goal)
      return (
        isItsWhistle &&
        goal.strength === 'pp' &&
        header.situation?.powerPlay?.teamId === goal.teamId
      )
    })
    expect(surviving.length).toBeGreaterThan(0)
    expect(surviving.map((shown) => shown.ppTeamId)).toEqual(
      surviving.map(({ shotsAndGoals }) => shotsAndGoals.at(-1).teamId),
    )
  })
})
