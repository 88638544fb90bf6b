// Each skater's lines of yesterday, today and tomorrow, which all his followers share.
import { ascending, isSame, isShotless, mayLinesDiffer, rowNames } from '#rules'

import { nextRevision } from './revisions.js'

const UNCOUNTED = { sog: null, attempts: null, status: null }
const NO_SHOTS = { sog: 0, attempts: 0, status: null }

function presenceOf({ game, rows, isRosterPending }, row, teamId) {
  if (game.state === 'scheduled') return row ? 'expected' : 'unlisted'
  if (isRosterPending || !rows.skaters.some((line) => line.teamId === teamId)) return 'expected'
  return row ? 'dressed' : 'out'
}

function composeLine({ card, row }, player, season) {
  const { header, game, rows } = card
  const { teamId } = row ?? player
  const presence = presenceOf(card, row, teamId)
  const withoutPlays = presence !== 'out' && isShotless(game) ? NO_SHOTS : UNCOUNTED
  const { sog, attempts, status } = presence === 'dressed' ? row : withoutPlays
  const areLastPlaysIn = game.isCounted || (game.type === 'preseason' && !game.arePlaysDelayed)

  return {
    gameId: game.id,
    teamId,
    presence,
    sog,
    attempts,
    status,
    goalIds: rows.goals.filter((goal) => goal.playerId === player.id).map((goal) => goal.id),
    rate: presence === 'unlisted' ? season.form.before(header, player).rate : (row?.rate ?? null),
    isSettled: game.state === 'final' && areLastPlaysIn,
  }
}

/** The games that have a row for him and, on any other day, his team's. */
function composePlayerGames(player, cards, season) {
  const places = cards.map(({ card, rowsById }) => ({ card, row: rowsById.get(player.id) }))
  const withRow = places.filter(({ row }) => row)
  const isTeamGame = ({ date, homeId, awayId }) =>
    [homeId, awayId].includes(player.teamId) && !withRow.some(({ card }) => card.game.date === date)

  return {
    playerId: player.id,
    teamId: player.teamId,
    shortName: withRow.at(-1)?.row.shortName ?? rowNames([player]).get(player.id),
    firstTarget: withRow.at(-1)?.row.firstTarget ?? null,
    games: places
      .filter(({ card, row }) => row || isTeamGame(card.game))
      .map((place) => composeLine(place, player, season)),
  }
}

function playersTouched(before, { cards, season }) {
  const skaters = [...season.players.values()].filter(({ position }) => position !== 'G')
  if (season !== before.season || cards.size !== before.cards.size) return skaters
  const changed = [...cards.values()].filter((card) => {
    const earlier = before.cards.get(card.game.id)?.game
    return (
      !earlier ||
      mayLinesDiffer(earlier, card.game) ||
      isShotless(earlier) !== isShotless(card.game)
    )
  })
  const teamIds = new Set(changed.flatMap(({ game }) => [game.homeId, game.awayId]))
  const rowIds = new Set(changed.flatMap(({ rows }) => rows.skaters.map((row) => row.playerId)))
  return skaters.filter(({ id, teamId }) => teamIds.has(teamId) || rowIds.has(id))
}

/** The replies by player id after a change to the snapshot, and a push for each that differs. */
export function updatePlayerGames(before, after) {
  const touched = playersTouched(before, after)
  if (touched.length === 0) return { playerGames: before.playerGames, pushes: [] }

  const cards = [...after.cards.values()]
    .sort(ascending(({ game }) => `${game.date} ${game.startTime}`))
    .map((card) => ({
      card,
      rowsById: new Map(card.rows.skaters.map((row) => [row.playerId, row])),
    }))
  // A man cut from a roster before his first game drops out of the season altogether.
  const departed = [...before.playerGames.values()]
    .filter(({ playerId }) => !after.season.players.has(playerId))
    .map(({ revision, ...held }) => ({ ...held, games: [] }))
  const present = touched.map((player) => composePlayerGames(player, cards, after.season))
  const changed = [...present, ...departed].flatMap((composed) => {
    const { revision = after.revisions.first, ...held } =
      before.playerGames.get(composed.playerId) ?? {}
    return isSame(held, composed) ? [] : { revision: nextRevision(revision), ...composed }
  })

  const playerGames = changed.length > 0 ? new Map(before.playerGames) : before.playerGames
  for (const reply of changed) playerGames.set(reply.playerId, reply)
  const toPush = (payload) => ({
    room: `player:${payload.playerId}`,
    event: 'player:update',
    payload,
  })
  return { playerGames, pushes: changed.map(toPush) }
}
