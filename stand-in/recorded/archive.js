import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { gunzipSync } from 'node:zlib'
import { isFinished } from '../feed/playByPlay.js'
import { summarize } from '../feed/summary.js'

function listFiles(folder) {
  const directory = join(folder, 'play-by-play')
  try {
    return readdirSync(directory)
      .filter((name) => /\.json(\.gz)?$/.test(name))
      .map((name) => join(directory, name))
  } catch (cause) {
    throw new Error(`Cannot read a play-by-play folder in ${folder} (${cause.code})`, { cause })
  }
}

function readGame(file) {
  const bytes = readFileSync(file)
  return JSON.parse(file.endsWith('.gz') ? gunzipSync(bytes) : bytes)
}

/**
 * The finished games in `folder`, by start time, as `{ summary, rosterSpots, load }`. Plays stay on
 * disk until `load` is called, and a player's roster spots are shared, so a season takes little memory.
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
      const rosterSpots = game.rosterSpots.map(shared)
      return { summary: summarize(game), rosterSpots, load: () => readGame(file) }
    } catch (cause) {
      throw new Error(`${file} is not a game's play-by-play: ${cause.message}`, { cause })
    }
  }

  const recordings = listFiles(folder).flatMap(readRecording)
  if (recordings.length === 0) throw new Error(`No finished games are recorded in ${folder}`)
  return recordings.sort(
    ({ summary: a }, { summary: b }) => a.startTimeUTC.localeCompare(b.startTimeUTC) || a.id - b.id,
  )
}
