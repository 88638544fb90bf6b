import { join } from 'node:path'

import { expect, test } from 'vitest'

import { scratchFolder } from '../testing/stories.js'
import { openDatabase } from './database.js'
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

test('a migration that fails half way leaves the database as it was', () => {
  const file = databaseWithARow()
  expect(() => rowsAfter(file, 'DELETE FROM snapshots; NONSENSE')).toThrow(/syntax/)
  expect(rowsAfter(file)).toHaveLength(1)
})
