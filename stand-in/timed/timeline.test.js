import { describe, expect, test } from 'vitest'
import { toSeconds } from '../feed/clock.js'
import { toSituationCode } from '../feed/situation.js'
import { hasRecordedSeason, readRecorded } from '../testing/recordedData.js'
import { Timeline } from './timeline.js'

function everySecondOf(gameId) {
  const timeline = new Timeline(readRecorded(`play-by-play/${gameId}`))
  return Array.from({ length: timeline.length }, (_, second) => timeline.at(second))
}

describe.skipIf(!hasRecordedSeason)('a recorded game, played again', () => {
  test.each([
    ['a minor', 2023020017, 1, '13:00', '1541', 97],
    ['a minor that has run out between plays', 2023020017, 1, '11:20', '1551', undefined],
    ['four on four', 2023020017, 2, '12:00', '1441', 111],
    ['five on three', 2023020017, 2, '01:30', '1351', 57],
    ['five on three, after a goal', 2023020017, 2, '01:00', '1451', 57],
    ['a double minor', 2023020091, 3, '15:30', '1451', 226],
    ['a double minor, after a goal', 2023020091, 3, '15:00', '1451', 98],
    ['four on three in overtime', 2023020017, 4, '00:30', '1431', 87],
  ])('knows the time left of %s', (name, gameId, period, timeLeft, code, seconds) => {
    const moment = everySecondOf(gameId).find(
      ({ periodDescriptor, clock }) =>
        periodDescriptor.number === period && clock.secondsRemaining === toSeconds(timeLeft),
    )
    expect([toSituationCode(moment.ice), moment.penaltySeconds]).toEqual([code, seconds])
  })

  test.each([
    ['a shootout', 2023020005, 3900, ['REG', 'REG', 'REG', 'OT', 'SO']],
    ['a second overtime', 2023030144, 4884, ['REG', 'REG', 'REG', 'OT', 'OT']],
  ])('runs its clock for every second of a game with %s', (name, gameId, seconds, periods) => {
    const moments = everySecondOf(gameId)
    const running = moments.filter(({ clock }) => clock.running)
    const types = new Map(moments.map(({ periodDescriptor: p }) => [p.number, p.periodType]))
    expect(running).toHaveLength(seconds)
    expect([...types.values()]).toEqual(periods)
  })

  test('counts an intermission down from 18:00, under the period just ended', () => {
    const { clock, periodDescriptor } = everySecondOf(2023020005).find(
      (moment) => moment.clock.inIntermission,
    )
    expect([periodDescriptor.number, clock.timeRemaining]).toEqual([1, '18:00'])
  })
})
