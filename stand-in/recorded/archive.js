import { existsSync, readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { gunzipSync } from 'node:zlib'
import { isDate } from '../dates.js'
import { isFinished } from '../feed/playByPlay.js'
import { summarize } from '../feed/summary.js'

// A Mac leaves a hidden `._` twin of each file that it copies.
const GAME_FILE = /^[^.].*\.json(\.gz)?$/i
const ENDINGS = ['json', 'json.gz', 'JSON', 'JSON.GZ', 'JSON.gz']
const UTF_8 = new TextDecoder('utf-8', { fatal: true })

/** `folder` is the one that holds `play-by-play/`, or that folder itself. */
function listFiles(folder) {
  const inner = join(folder, 'play-by-play')
  const directory = existsSync(inner) ? inner : folder
  try {
    return readdirSync(directory)
      .filter((name) => GAME_FILE.test(name))
      .sort()
      .map((name) => join(directory, name))
  } catch (cause) {
    throw new Error(`Cannot read a play-by-play folder in ${folder} (${cause.code})`, { cause })
  }
}

function readGame(file) {
  const bytes = readFileSync(file)
  return JSON.parse(UTF_8.decode(/\.gz$/i.test(file) ? gunzipSync(bytes) : bytes))
}

/** A game's `boxscore/<id>.json` or `.json.gz`, from beside the play-by-play folder, if it is there. */
export function readBoxScore(folder, gameId) {
  const file = ['.', '..']
    .flatMap((parent) => ENDINGS.map((end) => join(folder, parent, 'boxscore', `${gameId}.${end}`)))
    .find(existsSync)
  return file && readGame(file)
}

function checkPlaceInSeason({ season, gameDate, startTimeUTC }) {
  if (!/^\d{8}$/.test(season)) throw new Error(`its season is ${season}, not one like 20232024`)
  for (const date of [gameDate, String(startTimeUTC).split('T')[0]]) {
    if (!isDate(date)) throw new Error(`it has the date ${date}, not one like 2023-11-04`)
  }
}

/**
 * The finished games in `folder`, once each, by start time, as `{ summary, rosterSpots, load }`.
 * Plays stay on disk until `load` is called, and roster spots are shared, to spare memory.
 */
export function readArchive(folder) {
  const spots = new Map()
  function shared(spot) {
    const key = `${spot.playerId} ${spot.teamId} ${spot.sweaterNumber}`
    if (!spots.has(key)) spots.set(key, spot)
    return spots.get(key)
  }

  function readRecording(file) {
    try {
      const game = readGame(file)
      if (!isFinished(game) || game.plays.length === 0) return []
      checkPlaceInSeason(game)
      const rosterSpots = game.rosterSpots.map(shared)
      return { summary: summarize(game), rosterSpots, load: () => readGame(file) }
    } catch (cause) {
      throw new Error(`${file} is not a game's play-by-play: ${cause.message}`, { cause })
    }
  }

  const recordings = listFiles(folder).flatMap(readRecording)
  if (recordings.length === 0) throw new Error(`No finished games are recorded in ${folder}`)
  const byId = new Map(recordings.map((each) => [each.summary.id, each]))
  return [...byId.values()].sort(
    ({ summary: a }, { summary: b }) => a.startTimeUTC.localeCompare(b.startTimeUTC) || a.id - b.id,
  )
}
