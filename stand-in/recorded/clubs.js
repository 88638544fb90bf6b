import { divisionOf } from '../clubs/teams.js'
import { GAME_TYPES } from '../feed/clock.js'
import { commonName } from '../feed/listing.js'

const sidesOf = ({ awayTeam, homeTeam }) => [awayTeam, homeTeam]

/** The league's clubs, which leaves out a preseason's visitors. */
export function teamsIn(recordings) {
  const sides = recordings
    .filter(({ summary }) => [GAME_TYPES.regular, GAME_TYPES.playoffs].includes(summary.gameType))
    .flatMap(({ summary }) => sidesOf(summary))
  return [...new Map(sides.map((side) => [side.id, side])).values()].map((side) => ({
    id: side.id,
    abbrev: side.abbrev,
    place: side.placeName.default,
    name: commonName(side).default,
    division: divisionOf(side.abbrev),
  }))
}

/**
 * Returns a team's roster on `date`: those who last dressed for it. A team that has yet to play has
 * the players of its first game.
 */
export function rostersOn(recordings, date) {
  const soFar = recordings.filter(({ summary }) => summary.gameDate <= date)
  const latest = new Map(soFar.flatMap((each) => each.rosterSpots).map((s) => [s.playerId, s]))

  return (team) => {
    const isOurs = (spot) => spot.teamId === team.id
    const roster = [...latest.values()].filter(isOurs)
    if (roster.length > 0) return roster
    return recordings.find(({ rosterSpots }) => rosterSpots.some(isOurs)).rosterSpots.filter(isOurs)
  }
}
