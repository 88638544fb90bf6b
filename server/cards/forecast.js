import { forecastShots, roundTo } from '#rules'

function toForecast(game, line) {
  const { playerId, teamId, sog } = line
  const { expectedSog, atLeast } = forecastShots(game, line)
  return {
    playerId,
    teamId,
    sog,
    expectedSog: roundTo(3, expectedSog),
    atLeast: atLeast.map((chance) => roundTo(4, chance)),
  }
}

/** A lineup is itself a forecast, so a skater whom it leaves out may still play. */
function unlistedLines({ header, rows }, season) {
  const listed = new Set(rows.skaters.map(({ playerId }) => playerId))
  return [header.awayId, header.homeId]
    .flatMap(season.rosterOf)
    .filter(({ id, position }) => position !== 'G' && !listed.has(id))
    .map((player) => ({
      playerId: player.id,
      teamId: player.teamId,
      sog: 0,
      attempts: 0,
      rate: season.form.before(header, player).rate,
    }))
}

export function composeForecast(card, season) {
  const { game, rows, isRosterPending } = card
  const lines = [...rows.skaters, ...(isRosterPending ? unlistedLines(card, season) : [])]
  return { skaters: lines.map((line) => toForecast(game, line)) }
}
