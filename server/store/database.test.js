import { join } from 'node:path'

import pino from 'pino'
import { expect, test } from 'vitest'

import { createFaults } from '../faults.js'
import { scratchFolder } from '../testing/stories.js'
import { openDatabase } from './database.js'
import { openStore } from './index.js'
import { MIGRATIONS } from './migrations.js'

function databaseWithARow() {
  const file = join(scratchFolder(), 'season.sqlite')
  openDatabase(file, {}).exec("INSERT INTO snapshots VALUES ('kind', 'key', '1')").close()
  return file
}

function rowsAfter(file, ...added) {
  const database = openDatabase(file, { migrations: [...MIGRATIONS, ...added] })
  const rows = database.prepare('SELECT * FROM snapshots').all()
  database.close()
  return rows
}

test('a new migration runs once, and keeps what was stored', () => {
  const file = databaseWithARow()
  const addColumn = 'ALTER TABLE snapshots ADD note TEXT'
  rowsAfter(file, addColumn)
  expect(rowsAfter(file, addColumn)).toEqual([{ kind: 'kind', key: 'key', value: '1', note: null }])
})

test("another process's lock is not waited for, and what it kept out is written later", () => {
  const file = databaseWithARow()
  const log = pino({ enabled: false })
  const faults = createFaults(log)
  const store = openStore(file, { log, faults })
  const other = openDatabase(file, {}).exec('BEGIN IMMEDIATE')
  expect(other.pragma('busy_timeout', { simple: true })).toBe(0)

  store.snapshots('lineup').set('TOR', 'released')
  expect(faults.summary().database.lastError).toMatch(/locked/)
  other.close()
  store.close()
  expect(rowsAfter(file)).toContainEqual({ kind: 'lineup', key: 'TOR', value: '"released"' })
})

test('a migration that fails half way leaves the database as it was', () => {
  const file = databaseWithARow()
  expect(() => rowsAfter(file, 'DELETE FROM snapshots; NONSENSE')).toThrow(/syntax/)
  expect(rowsAfter(file)).toHaveLength(1)
})

test('the past days that 1.0 settled as empty are opened again, and no other row is touched', () => {
  const file = join(scratchFolder(), 'season.sqlite')
  const day = (games, isSettled) => JSON.stringify({ games, isSettled })
  const old = openDatabase(file, { migrations: MIGRATIONS.slice(0, 1) })
  const insert = old.prepare("INSERT INTO snapshots VALUES ('schedule', ?, ?)")
  insert.run('2026-01-01', day([], true))
  insert.run('2026-01-02', day([{ id: '1' }], true))
  insert.run('2026-01-03', 'rotted')
  old.close()
  expect(rowsAfter(file).map(({ value }) => value)).toEqual([
    day([], false),
    day([{ id: '1' }], true),
    'rotted',
  ])
})
