import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { gzipSync } from 'node:zlib'
import { expect, onTestFinished, test } from 'vitest'
import { readBoxScore } from './archive.js'

test('a box score is found under a name in capitals, as a play-by-play is', () => {
  const folder = mkdtempSync(join(tmpdir(), 'recorded-'))
  onTestFinished(() => rmSync(folder, { recursive: true }))
  mkdirSync(join(folder, 'boxscore'))
  writeFileSync(join(folder, 'boxscore', '7.JSON.GZ'), gzipSync('{"id":7}'))
  expect(readBoxScore(folder, 7)).toEqual({ id: 7 })
})
