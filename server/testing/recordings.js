// Real replies of the league. They are its data, so they live outside the checkout.
import { existsSync, readFileSync, readdirSync } from 'node:fs'
import { join, resolve } from 'node:path'
import { fileURLToPath } from 'node:url'
import { gunzipSync } from 'node:zlib'

export const RECORDINGS = resolve(
  process.env.RECORDINGS_DIR || fileURLToPath(new URL('../../../shared', import.meta.url)),
)
export const RECORDED_SEASON = join(RECORDINGS, 'nhl/season/20232024')
export const hasRecordings = existsSync(RECORDED_SEASON)

/** The paths of the recordings in one folder under `nhl/`. */
export const recordingsIn = (folder) =>
  readdirSync(join(RECORDINGS, 'nhl', folder)).map((name) => `${folder}/${name}`)

export function readReply(path) {
  const bytes = readFileSync(path)
  return JSON.parse(path.endsWith('.gz') ? gunzipSync(bytes) : bytes)
}

export const readRecording = (path) => readReply(join(RECORDINGS, 'nhl', path))
