import { tallyGame, tallyShooting } from '#rules'

import { isWhole } from '../belief.js'

/** Sorts games by when they were played. */
export const playOrder = ({ date, startTime, id }) => `${date} ${startTime} ${id}`

/** Each player's finished games in one season, derived from the stored records alone. */
export function createLedger(store, seasonId) {
  const games = new Map()
  const logs = new Map()
  const players = new Map()
  const boxScores = store.snapshots(`box score ${seasonId}`)

  function remove(gameId) {
    for (const playerId of games.get(gameId)?.playerIds ?? []) {
      const others = logs.get(playerId).filter(({ game }) => game.id !== gameId)
      logs.set(playerId, others)
    }
    games.delete(gameId)
  }

  function addAppearance(game, { player, hasPlayed, ...figures }) {
    const log = logs.get(player.id) ?? []
    const older = log.findIndex((entry) => entry.game.order < game.order)
    const place = older === -1 ? log.length : older
    logs.set(player.id, log.toSpliced(place, 0, { game, teamId: player.teamId, ...figures }))
    if (place === 0 && player.position !== null) players.set(player.id, player)
  }

  /** Adds a stored game, or replaces the earlier reading of it. */
  function put({ record, readAt, endedAt }) {
    const { header } = record
    remove(header.id)
    if (endedAt === null || header.seasonId !== seasonId || header.type === 'preseason') return
    const boxScore = boxScores.get(header.id)
    const lines = tallyGame(record, boxScore?.iceTime).filter((line) => line.hasPlayed)
    const playerIds = lines.map((line) => line.player.id)
    const game = {
      order: playOrder(header),
      readAt,
      endedAt,
      playerIds,
      shooting: tallyShooting(record, lines),
      dressedCount: record.players.length,
      isWhole: isWhole(record),
      isOutdated: Boolean(record.isOutdated),
      boxScoreReadAt: boxScore?.readAt ?? null,
      // Last, or Node 20 gives every game a hidden class of its own, and reading them crawls.
      ...header,
    }
    games.set(header.id, game)
    for (const line of lines) addAppearance(game, line)
  }

  for (const stored of store.gamesOf(seasonId)) put(stored)

  return {
    seasonId,
    games,
    /** Each player as he was in his newest game. */
    players,
    /** Newest first. */
    logOf: (playerId) => logs.get(playerId) ?? [],
    put,

    /** Stores a game's `{ iceTime, readAt }`, and counts the game again with it. */
    putBoxScore(gameId, { iceTime, readAt }) {
      // A later reply that lacks a man takes nothing from him.
      boxScores.set(gameId, { iceTime: { ...boxScores.get(gameId)?.iceTime, ...iceTime }, readAt })
      put(store.game(gameId))
    },

    /** The ledger as it stands, safe from later games. Logs are replaced and never edited. */
    frozen() {
      const logsNow = new Map(logs)
      const logOf = (playerId) => logsNow.get(playerId) ?? []
      return { seasonId, games: new Map(games), players: new Map(players), logOf }
    },
  }
}
