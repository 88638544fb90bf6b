import { existsSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { gunzipSync } from 'node:zlib'

export const SEASON_FOLDER = fileURLToPath(
  new URL('../../../shared/nhl/season/20232024', import.meta.url),
)

export const hasRecordedSeason = existsSync(SEASON_FOLDER)

export const readRecorded = (name) =>
  JSON.parse(gunzipSync(readFileSync(join(SEASON_FOLDER, `${name}.json.gz`))))
