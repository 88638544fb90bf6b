import { isGoal } from './plays.js'
import { fromSituationCode, hasPowerPlay, isPenaltyShot, otherSide } from './situation.js'

const shortName = (spot) =>
  spot && { default: `${spot.firstName.default[0]}. ${spot.lastName.default}` }

function strength(situationCode, side) {
  if (!situationCode || isPenaltyShot(situationCode)) return 'ev'
  const ice = fromSituationCode(situationCode)
  if (hasPowerPlay(ice, side)) return 'pp'
  return hasPowerPlay(ice, otherSide(side)) ? 'sh' : 'ev'
}

function goalLine(game, { periodDescriptor, timeInPeriod, situationCode, details }) {
  const spotOf = (id) => game.rosterSpots.find((spot) => spot.playerId === id)
  const side = details.eventOwnerTeamId === game.homeTeam.id ? 'home' : 'away'
  const scorer = spotOf(details.scoringPlayerId)
  const assists = [
    [details.assist1PlayerId, details.assist1PlayerTotal],
    [details.assist2PlayerId, details.assist2PlayerTotal],
  ].filter(([playerId]) => playerId)

  return {
    period: periodDescriptor.number,
    periodDescriptor,
    timeInPeriod,
    playerId: details.scoringPlayerId,
    name: shortName(scorer),
    firstName: scorer?.firstName,
    lastName: scorer?.lastName,
    goalModifier: details.goalieInNetId ? 'none' : 'empty-net',
    assists: assists.map(([playerId, assistsToDate]) => ({
      playerId,
      name: shortName(spotOf(playerId)),
      assistsToDate,
    })),
    mugshot: scorer?.headshot,
    teamAbbrev: game[`${side}Team`].abbrev,
    goalsToDate: details.scoringPlayerTotal,
    awayScore: details.awayScore,
    homeScore: details.homeScore,
    strength: strength(situationCode, side),
    highlightClipSharingUrl: details.highlightClipSharingUrl,
    highlightClip: details.highlightClip,
    highlightClipFr: details.highlightClipFr,
  }
}

/** What the list replies need of a `play-by-play`: small enough to keep for a whole season. */
export function summarize(game) {
  const { plays, rosterSpots, ...header } = game
  return { ...header, goals: plays.filter(isGoal).map((play) => goalLine(game, play)) }
}
