// What the table's entries about one game have in common, and those about one player.
import { isDeepStrictEqual } from 'node:util'

import { composeArchivedCard } from '../cards/archivedCard.js'
import { found, notFound, notYet } from './answers.js'

export const UNREAD_SCHEDULE = notYet("The season's schedule has not been read yet.")
export const UNREAD_ROSTERS = notYet("The league's rosters have not been read yet.")

export const haveFaultsChanged = ({ before, after }) =>
  !isDeepStrictEqual(before.status.failing, after.status.failing)

export const areStandingsTried = ({ season, status }) =>
  season.table !== undefined || 'standings' in status.failing

export function areRostersKnown(snapshot) {
  const { clubs, clubsWithRoster, players } = snapshot.season
  const failing = snapshot.status.failing.rosters
  if (failing && players.size > 0) return true
  const isTried = (abbrev) => clubsWithRoster.has(abbrev) || failing?.[abbrev]
  return areStandingsTried(snapshot) && clubs.length > 0 && clubs.every(isTried)
}

// A game's replies are asked for one after another, by a sheet and by the relay.
const lastArchivedCards = new WeakMap()

function archivedCard(snapshot, gameId) {
  const listing = snapshot.season.listings.byId.get(gameId)
  if (listing && lastArchivedCards.get(snapshot)?.game.id !== gameId) {
    lastArchivedCards.set(snapshot, composeArchivedCard(listing, snapshot))
  }
  return listing && lastArchivedCards.get(snapshot)
}

/** `answer(card, snapshot)` gives the reply, for a game on the slate or off it. */
export const aboutGame = (answer) => ({
  ids: ({ season }) => [...season.listings.byId.keys()],
  build(snapshot, gameId) {
    const card = snapshot.cards.get(gameId) ?? archivedCard(snapshot, gameId)
    return card && answer(card, snapshot)
  },
  missing: ({ season }) =>
    season.unread === null ? UNREAD_SCHEDULE : notFound('No game of this season has that id.'),
  outdatedBy: ({ cards }) => cards.map(({ game }) => game.id),
})

/** Those who played in a game that has just been counted, or corrected. */
function playersRecounted({ before, after, cards }) {
  const counted = ({ season }, game) => season.ledger.games.get(game.id)
  return cards
    .filter(({ game }) => counted(after, game) !== counted(before, game))
    .flatMap(({ rows }) => [...rows.skaters, ...rows.goalies].map((line) => line.playerId))
}

/** A man who has left every roster is known only from his games, so they must all be read first. */
export const noSuch = (noun) => (snapshot) => {
  if (!areRostersKnown(snapshot)) return UNREAD_ROSTERS
  return snapshot.season.unread?.length === 0
    ? notFound(`No ${noun} has that id.`)
    : notYet(`No ${noun} has that id so far, but some of the season's games are unread.`)
}

/** `compose(player, snapshot)` gives the body. */
export const aboutPlayer = (compose) => ({
  ids: ({ season }) => [...season.players.keys()],
  build(snapshot, playerId) {
    const player = snapshot.season.players.get(playerId)
    return player && found(compose(player, snapshot))
  },
  missing: noSuch('player'),
  outdatedBy: playersRecounted,
})
