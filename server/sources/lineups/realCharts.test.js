// Real tiles of October 2025 against the rosters of the season before, so many men have moved.
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { parse } from 'csv-parse/sync'
import { beforeAll, describe, expect, it } from 'vitest'
import { RECORDINGS, hasRecordings, readRecording } from '../../testing/recordings.js'
import { matchTiles } from './matching.js'
import { findImplausibility } from './plausibility.js'

const TILES = 'puckpedia/depth-chart-tiles.scraper-output.2025-10-06.csv'
const POSITIONS = { L: 'LW', R: 'RW', C: 'C', D: 'D', G: 'G' }

function readRoster(abbrev) {
  const { forwards, defensemen, goalies } = readRecording(
    `season/20242025/roster/${abbrev}.json.gz`,
  )
  return [...forwards, ...defensemen, ...goalies].map((man) => ({
    firstName: man.firstName.default,
    lastName: man.lastName.default,
    position: POSITIONS[man.positionCode],
    number: man.sweaterNumber,
  }))
}

/** A team's rows run down each column in turn: four left wings, four centres, four right wings. */
function matchTeam(abbrev, rows) {
  const players = readRoster(abbrev)
  const tiles = rows.map((row, index) => ({
    abbrev,
    lastName: row.player_name,
    number: Number(row.jersey_number),
    position: row.position === 'D' ? 'D' : ['LW', 'C', 'RW'][Math.floor(index / 4)],
  }))
  const places = matchTiles(tiles, players).map((player, index) => ({ ...tiles[index], player }))
  return { players, places }
}

describe.skipIf(!hasRecordings)('the real tiles', () => {
  let teams, places, matched

  beforeAll(() => {
    const rows = parse(readFileSync(join(RECORDINGS, TILES)), { columns: true })
    const abbrevs = [...new Set(rows.map(({ team }) => team))]
    teams = abbrevs.map((abbrev) =>
      matchTeam(
        abbrev,
        rows.filter(({ team }) => team === abbrev),
      ),
    )
    places = teams.flatMap((team) => team.places)
    matched = places.filter(({ player }) => player)
  })

  it('find 381 of 522 players, each wearing his tile’s number', () => {
    const confirmed = matched.filter(({ number, player }) => number === player.number)
    expect([confirmed.length, places.length]).toEqual([381, 522])
  })

  // These tiles come without their links, so nothing can vouch for a renumbered man.
  it('find nobody else, but for men whom the roster gives no number', () => {
    const others = matched.filter(({ number, player }) => number !== player.number)
    expect(others.map(({ player }) => [player.lastName, player.number])).toEqual([
      ['Frederic', undefined],
    ])
  })

  it('do not take Pius Suter for Ryan, who wore 22 in St. Louis before him', () => {
    expect(places.find(({ lastName }) => lastName === 'Suter').player).toBeNull()
  })

  it('never look shuffled, though real wingers often play the off side', () => {
    const reasons = teams.map((team) =>
      findImplausibility(
        team.places.filter(({ player }) => player),
        team.players,
      ),
    )
    expect(reasons).toEqual(Array(29).fill(null))
  })
})
