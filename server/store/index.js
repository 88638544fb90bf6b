import { openDatabase } from './database.js'
import { fromStored, toStored } from './gameFormats.js'

const GAME_COLUMNS = 'id, read_at AS readAt, ended_at AS endedAt, record'

/**
 * Games, each replaced whole, and the last good reply of every other kind. A failed write is
 * reported and made again with the next, so a full or locked disk does not stop the live cards.
 */
export function openStore(file, { log, faults }) {
  const database = openDatabase(file, { log })
  const sql = {
    game: database.prepare(`SELECT ${GAME_COLUMNS} FROM games WHERE id = ?`),
    season: database.prepare(`SELECT ${GAME_COLUMNS} FROM games WHERE season_id = ?`),
    saveGame: database.prepare('REPLACE INTO games VALUES (?, ?, ?, ?, ?)'),
    snapshots: database.prepare('SELECT key, value FROM snapshots WHERE kind = ?'),
    saveSnapshot: database.prepare('REPLACE INTO snapshots VALUES (?, ?, ?)'),
    dropSnapshot: database.prepare('DELETE FROM snapshots WHERE kind = ? AND key = ?'),
  }
  const unsavedGames = new Map()
  const unwritten = new Map()

  function write(row, work) {
    unwritten.set(row, work)
    flush()
  }

  function flush() {
    try {
      for (const [row, work] of unwritten) {
        work()
        unwritten.delete(row)
      }
      faults.of('database').clear('writes')
    } catch (error) {
      faults.of('database').report('writes', error.message)
    }
  }

  // SQLite checks its pages and not their text. A row that has rotted is read from the league again.
  function revive(json, subject) {
    try {
      return JSON.parse(json)
    } catch {
      log.warn(`The stored copy of ${subject} is damaged, and is left out.`)
      return undefined
    }
  }

  function toGame({ id, record: json, ...times }) {
    const record = revive(json, `game ${id}`)
    return record && { ...times, record: fromStored(record) }
  }

  return {
    /** `{ record, readAt, endedAt }`, with `endedAt` null until the game counts as finished. */
    game(id) {
      const row = sql.game.get(id)
      return unsavedGames.get(id) ?? (row && toGame(row))
    },

    *gamesOf(seasonId) {
      for (const row of sql.season.iterate(seasonId)) {
        const game = toGame(row)
        if (game) yield game
      }
    },

    saveGame(game) {
      const { record, readAt, endedAt } = game
      const { id, seasonId } = record.header
      unsavedGames.set(id, game)
      write(id, () => {
        sql.saveGame.run(id, seasonId, readAt, endedAt, JSON.stringify(toStored(record)))
        unsavedGames.delete(id)
      })
    },

    /** A map that starts with what was stored under `kind`, and stores what is put in it. */
    snapshots(kind) {
      const stored = sql.snapshots.all(kind).map(({ key, value }) => [key, revive(value, kind)])
      const values = new Map(stored.filter(([, value]) => value !== undefined))
      return {
        get: (key) => values.get(key),
        keys: () => [...values.keys()],
        values: () => [...values.values()],
        set(key, value) {
          values.set(key, value)
          write(`${kind} ${key}`, () => sql.saveSnapshot.run(kind, key, JSON.stringify(value)))
        },
        delete(key) {
          values.delete(key)
          write(`${kind} ${key}`, () => sql.dropSnapshot.run(kind, key))
        },
      }
    },

    close() {
      flush()
      database.close()
    },
  }
}
