import { z } from 'zod'

import { playTime } from '#rules'

import { clockTime, count, id, momentOf } from './shapes.js'

const MAJOR_MINUTES = 5

const major = z.object({
  periodDescriptor: z.object({ number: count }),
  timeInPeriod: clockTime,
  details: z.object({ duration: z.literal(MAJOR_MINUTES), eventOwnerTeamId: id }),
})

/** Says whether a team's opponents are a man short for a major at a moment. Fights cancel out. */
export function readMajors(allPlays) {
  const majors = allPlays
    .filter((play) => play.typeDescKey === 'penalty')
    .flatMap((play) => major.safeParse(play).data ?? [])
    .map((play) => ({ teamId: play.details.eventOwnerTeamId, from: playTime(momentOf(play)) }))

  return (teamId, time) => {
    const served = majors.filter(({ from }) => from <= time && time < from + MAJOR_MINUTES * 60)
    const own = served.filter((penalty) => penalty.teamId === teamId)
    return served.length - own.length > own.length
  }
}
