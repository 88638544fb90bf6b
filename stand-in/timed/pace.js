import { GAME_TYPES, toSeconds } from '../feed/clock.js'
import { isShootout } from '../feed/plays.js'

const INTERMISSION = 18 * 60
const SHORT_BREAK = 90
const SHOOTOUT_ATTEMPT = 25
const TV_TIMEOUT = 110
const WHISTLES = { stoppage: 25, penalty: 40, goal: 50 }

function whistleLength({ typeDescKey, details }) {
  const isTvTimeout = [details?.reason, details?.secondaryReason].includes('tv-timeout')
  return isTvTimeout ? TV_TIMEOUT : (WHISTLES[typeDescKey] ?? 0)
}

function breakBefore({ periodType }, gameType) {
  return periodType === 'REG' || gameType === GAME_TYPES.playoffs ? INTERMISSION : SHORT_BREAK
}

/**
 * Recordings hold game time only, so this adds the stoppages back: it gives the second, counted
 * from the opening faceoff, at which each play happens.
 */
export function playTimes({ plays, gameType }) {
  let time = 0
  let whistle = 0

  return plays.map((play, index) => {
    const previous = plays[index - 1] ?? play
    if (play.periodDescriptor.number !== previous.periodDescriptor.number) {
      time += breakBefore(play.periodDescriptor, gameType)
      whistle = 0
    } else if (isShootout(play)) {
      time += play.details ? SHOOTOUT_ATTEMPT : 0
    } else {
      time += Math.max(0, toSeconds(play.timeInPeriod) - toSeconds(previous.timeInPeriod))
    }

    if (play.typeDescKey === 'faceoff') {
      time += whistle
      whistle = 0
    }
    whistle = Math.max(whistle, whistleLength(play))
    return time
  })
}
