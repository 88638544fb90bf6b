// Checks the next-goal meter against what happened, at each game minute of a recorded season.
// The Guide quotes these figures: see METER_CHECK in app/src/screens/GuideScreen.
import { readdirSync } from 'node:fs'
import { join } from 'node:path'

import { PERIOD_SECONDS, periodLength, playTime, predictNextGoal } from '#rules'

import { playByPlay } from '../server/sources/league/playByPlay.js'
import { momentOf } from '../server/sources/league/shapes.js'
import { readSituationCode } from '../server/sources/league/situation.js'
import { readReply } from '../server/testing/recordings.js'

/** The reader keeps only attempts and penalties, but every play says whether a net is empty. */
function emptyNetTimeline(reply, { homeId, awayId }) {
  return reply.plays
    .filter((play) => play.situationCode && play.periodDescriptor.periodType !== 'SO')
    .map((play) => {
      const { home, away } = readSituationCode(play.situationCode)
      return {
        time: playTime(momentOf(play)),
        teamId: (home.isNetEmpty && homeId) || (away.isNetEmpty && awayId) || null,
      }
    })
}

function gameAt(header, time) {
  const period = Math.floor(time / PERIOD_SECONDS) + 1
  const minutesLeft = (periodLength(period, header.type) - (time % PERIOD_SECONDS)) / 60
  return { ...header, state: 'live', period, periodType: 'REG', clock: `${minutesLeft}:00` }
}

/** Each whole minute at which the meter named a team and another goal was still to come. */
function picksOf(reply) {
  const { header, shotsAndGoals } = playByPlay.read(reply)
  const emptyNets = emptyNetTimeline(reply, header)
  const picks = []
  for (let time = 60; ; time += 60) {
    const nextGoal = shotsAndGoals.find((play) => play.isGoal && playTime(play) > time)
    if (!nextGoal) return picks
    const shots = shotsAndGoals.filter((play) => play.isShot && playTime(play) <= time)
    const { teamId, confidence } = predictNextGoal(gameAt(header, time), shots)
    if (teamId === null) continue
    const pulledTeamId = emptyNets.findLast((moment) => moment.time <= time)?.teamId
    picks.push({ teamId, confidence, pulledTeamId, homeId: header.homeId, next: nextGoal.teamId })
  }
}

const percentOf = (picks, holds) =>
  Number(((100 * picks.filter(holds).length) / picks.length).toFixed(1))

const [folder] = process.argv.slice(2)
if (!folder) {
  console.error('Usage: node scripts/measureMeter.js <recorded season folder>')
  process.exit(1)
}

const playsFolder = join(folder, 'play-by-play')
const files = readdirSync(playsFolder)
const picks = files.flatMap((file) => picksOf(readReply(join(playsFolder, file))))

function tally(confidence) {
  const made = picks.filter((pick) => pick.confidence === confidence)
  return {
    confidence,
    minutes: made.length,
    'pick scored next %': percentOf(made, (pick) => pick.next === pick.teamId),
    'home scored next %': percentOf(made, (pick) => pick.next === pick.homeId),
  }
}

const pulled = picks.filter((pick) => pick.pulledTeamId)
console.log(`${files.length} games`)
console.table(['weak', 'moderate', 'strong'].map(tally))
console.table({
  'minutes with a goalie pulled': pulled.length,
  'meter named that team %': percentOf(pulled, (pick) => pick.teamId === pick.pulledTeamId),
  'that team scored next %': percentOf(pulled, (pick) => pick.next === pick.pulledTeamId),
})
