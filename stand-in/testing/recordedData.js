import { existsSync, readFileSync } from 'node:fs'
import { join, resolve } from 'node:path'
import { fileURLToPath } from 'node:url'
import { gunzipSync } from 'node:zlib'

const RECORDINGS =
  process.env.RECORDINGS_DIR || fileURLToPath(new URL('../../../shared', import.meta.url))

export const SEASON_FOLDER = resolve(RECORDINGS, 'nhl/season/20232024')

export const hasRecordedSeason = existsSync(SEASON_FOLDER)

export const readRecorded = (name) =>
  JSON.parse(gunzipSync(readFileSync(join(SEASON_FOLDER, `${name}.json.gz`))))
