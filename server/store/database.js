import { existsSync, mkdirSync, renameSync } from 'node:fs'
import { dirname } from 'node:path'

import Database from 'better-sqlite3'

import { MIGRATIONS } from './migrations.js'

const isDamage = (error) => /^SQLITE_(CORRUPT|NOTADB)/.test(error.code)
const unusable = (file, cause) =>
  new Error(`DATA_DIR cannot hold the database ${file} (${cause.message}).`, { cause })

function requireSoundPages(database) {
  const verdict = database.pragma('quick_check', { simple: true })
  if (verdict !== 'ok') throw new Database.SqliteError(verdict, 'SQLITE_CORRUPT')
}

function open(file, migrations) {
  const database = new Database(file)
  try {
    const version = database.pragma('user_version', { simple: true })
    if (version > migrations.length) {
      throw new Error(
        `${file} was written by a newer version (format ${version}; this one reads up to ` +
          `${migrations.length}). It has not been touched. Upgrade, or set another DATA_DIR.`,
      )
    }
    requireSoundPages(database)
    database.pragma('journal_mode = WAL')
    database.pragma('synchronous = NORMAL')
    migrations.slice(version).forEach(
      database.transaction((migration, index) => {
        database.exec(migration)
        database.pragma(`user_version = ${version + index + 1}`)
      }),
    )
    // From here on fans are served, and waiting for another process's lock would stall them all.
    database.pragma('busy_timeout = 0')
    return database
  } catch (error) {
    database.close()
    throw error
  }
}

/** Opens `file` (or ':memory:') at the current format. A damaged one is set aside, not deleted. */
export function openDatabase(file, { log, migrations = MIGRATIONS }) {
  try {
    mkdirSync(dirname(file), { recursive: true })
    return open(file, migrations)
  } catch (error) {
    if (!isDamage(error)) throw error.code ? unusable(file, error) : error
    const aside = `${file}.damaged-${Date.now()}`
    for (const suffix of ['', '-wal', '-shm']) {
      if (existsSync(file + suffix)) renameSync(file + suffix, aside + suffix)
    }
    log.warn(`The database was damaged and is now ${aside}. Reading the season again.`)
    return open(file, migrations)
  }
}
