import { NO_ROWS, ascending, hasStarted, sslgAfter } from '#rules'

import { composeCard } from './card.js'

const NO_LINEUPS = { get: () => undefined }

const teamsOf = ({ homeId, awayId }) => [homeId, awayId]

/** Whether one of `game`'s teams plays `earlier` first, as on back-to-back nights. */
const follows = (game, earlier) =>
  earlier.date < game.date && teamsOf(game).some((teamId) => teamsOf(earlier).includes(teamId))

/** The season has only finished games, but SSLG runs on through one that is still being played. */
function carrySslg(card, cards) {
  const isUncounted = (game) => hasStarted(game) && !game.isCounted && game.type !== 'preseason'
  const carried = new Map(
    [...cards.values()]
      .filter(({ game }) => follows(card.game, game) && isUncounted(game))
      .sort(ascending(({ game }) => game.date))
      .flatMap(({ rows }) => rows.skaters.map(({ playerId, sslg }) => [playerId, sslg])),
  )
  const carry = (line) =>
    carried.has(line.playerId) && line.goals === 0
      ? { ...line, sslg: sslgAfter(carried.get(line.playerId), line) }
      : line
  return { ...card, rows: { ...card.rows, skaters: card.rows.skaters.map(carry) } }
}

/** The ways to make a card, best first. The last two keep the rows that fans already have. */
function waysToCompose(tracker, { season, lineups, cards }) {
  const { header, confirmedAt } = tracker
  const last = cards.get(header.id)
  const scoreAlone = { header, confirmedAt, arePlaysDelayed: true }
  return [
    () => carrySslg(composeCard(tracker, { season, lineups }), cards),
    () => ({
      ...composeCard(scoreAlone, { season, lineups: NO_LINEUPS }),
      rows: last?.rows ?? NO_ROWS,
    }),
    () => last && { ...last, game: { ...last.game, arePlaysDelayed: true } },
  ]
}

/** A bug that one odd game brings out costs that game's rows, and nothing else. */
function composeOrFallBack(tracker, { faults, ...parts }) {
  const errors = []
  let card
  for (const compose of waysToCompose(tracker, parts)) {
    try {
      card ??= compose()
    } catch (error) {
      errors.push(error)
    }
  }
  if (errors.length > 0) faults.report(tracker.header.id, errors[0].message)
  else faults.forget(tracker.header.id)
  return card
}

/** New cards for the `changed` trackers, and for the later games that rest on theirs. */
export function composeSlateCards(changed, { slate, shown, ...parts }) {
  const isAffected = (tracker) =>
    changed.some((other) => other === tracker || follows(tracker.header, other.header))
  const trackers = slate
    .trackers()
    .filter(isAffected)
    .sort(ascending(({ header }) => header.date))
  for (const gameId of Object.keys(parts.faults.reasons())) {
    if (!slate.tracker(gameId)) parts.faults.forget(gameId)
  }

  const cards = new Map([...shown].filter(([gameId]) => slate.tracker(gameId)))
  return trackers.flatMap((tracker) => {
    const card = composeOrFallBack(tracker, { ...parts, cards })
    if (card) cards.set(card.game.id, card)
    return card ?? []
  })
}
