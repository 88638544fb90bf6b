import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { FORWARDS, PAIRS, player, teamPage } from '../testing/team.js'
import { parseDepthChart } from './depthChart.js'

const NOW = new Date('2026-01-10T18:00:00Z')
const SEEDED = { seed: 4, numRuns: 150 }

const parse = (html) => parseDepthChart(html, NOW)
const asTile = (man) => man && { firstName: 'sam', lastName: man.lastName, number: man.number }
const asTiles = (rows) => rows.map((row) => row.map(asTile))
const surnames = (rows) => rows.map((row) => row.map((man) => man?.lastName))

// Markup written apart from the stand-in's, so that the parser leans on the known facts alone.
const link = (name) => `<a href="/player/x"><span id="player-name-1">${name}</span></a>`
const column = (...cells) => `<section>${cells.join('')}</section>`
const plain = (...names) => column(...names.map(link))
const grid = (name, columns, titles = '') =>
  `<div id="nhl-${name}-tiles"><div id="nhl-${name}-titles">${titles}</div><div>${columns.join('')}</div></div>`
const BLANK = '<div></div>'
const LINES = ['1', '2', '3', '4']
const FULL = plain(...LINES)
const BACK_END = grid('nonforward', [plain('LD'), plain('RD'), plain('G')])
const page = (forwards, tail = '') => `<html><body>${forwards}${BACK_END}${tail}</body></html>`
const withLeftWing = (leftWing, titles) =>
  grid('forward', [leftWing, plain('C'), plain('R')], titles)

describe('a depth chart', () => {
  it('reads back any lineup, whatever its names and empty tiles', () => {
    const man = fc.record({
      firstName: fc.constant('Sam'),
      lastName: fc.stringMatching(/^[A-ZÖ][a-zéü'&<" -]{0,10}[a-z]$/),
      number: fc.option(fc.integer({ min: 0, max: 99 })),
    })
    const rows = (width, maxLength) =>
      fc.array(
        fc
          .array(fc.option(man), { minLength: width, maxLength: width })
          .filter((row) => row.some(Boolean)),
        { minLength: 1, maxLength },
      )
    const lineups = fc.record({
      forwards: rows(3, 4),
      pairs: rows(2, 3),
      goalies: fc.tuple(man, man),
    })
    const property = fc.property(lineups, (lineup) => {
      expect(parse(teamPage(lineup))).toEqual({
        lines: asTiles(lineup.forwards),
        pairs: asTiles(lineup.pairs),
        goalies: lineup.goalies.map(asTile),
        updatedAt: null,
      })
    })
    fc.assert(property, SEEDED)
  })

  it('reads 11 forwards with 7 defencemen', () => {
    const forwards = FORWARDS.with(3, FORWARDS[3].with(2, null))
    const pairs = [...PAIRS, [player('Sandell'), null]]
    const chart = parse(teamPage({ forwards, pairs }))
    expect(chart).toMatchObject({ lines: asTiles(forwards), pairs: asTiles(pairs) })
  })

  it('reads the time that the page gives', () => {
    const updatedAt = new Date('2026-01-10T15:15:00Z')
    expect(parse(teamPage({ updatedAt })).updatedAt).toBe(updatedAt.toISOString())
  })

  it('looks through wrappers, and leaves out extras below the fourth line', () => {
    const wrapped = ['1', '2', '3', '4', '5'].map((name) => `<div><div>${link(name)}</div></div>`)
    const { lines } = parse(page(withLeftWing(column(`<div>${wrapped.join('')}</div>`))))
    expect(lines.map(([leftWing]) => leftWing.lastName)).toEqual(['1', '2', '3', '4'])
  })

  it('looks past a label to the wrapper that holds the tiles', () => {
    const labelled = column('<p>Wingers</p>', `<div>${LINES.map(link).join('')}</div>`)
    const { lines } = parse(page(grid('forward', [labelled, FULL, labelled])))
    expect(surnames(lines)).toEqual(LINES.map((name) => [name, name, name]))
  })

  it('finds tiles that are only the sibling of their headings', () => {
    const bare = teamPage().replace(/ id="nhl-\w+-tiles"/g, '')
    expect(parse(bare)).toMatchObject({ lines: asTiles(FORWARDS), pairs: asTiles(PAIRS) })
  })

  it('keeps every line in place, whatever labels and dividers stand in the columns', () => {
    const filler = fc.constantFrom('', '', '<hr>', BLANK, '<h4>Top six</h4>', '<p>Scoring</p>')
    const cluttered = fc
      .tuple(...LINES.map(() => filler))
      .map((fillers) => column(...LINES.map((name, line) => fillers[line] + link(name))))
    const property = fc.property(fc.tuple(cluttered, cluttered, cluttered), (columns) => {
      const { lines } = parse(page(grid('forward', columns)))
      expect(surnames(lines)).toEqual(LINES.map((name) => [name, name, name]))
    })
    fc.assert(property, SEEDED)
  })

  it('tells an empty tile from a label in one column, and skips a divider between columns', () => {
    const leftWing = column('<div>Line 1</div>', link('1'), BLANK, '<hr>', link('3'), link('4'))
    const { lines } = parse(page(grid('forward', [leftWing, BLANK, FULL, BLANK, FULL])))
    expect(surnames(lines).map(([name]) => name)).toEqual(['1', undefined, '3', '4'])
  })

  it('takes the surname apart from what stands beside it', () => {
    const { lines } = parse(page(withLeftWing(plain('<div>Abbott</div><div>LW</div>'))))
    expect(lines[0][0]).toEqual({ firstName: null, lastName: 'Abbott', number: null })
  })

  it('puts a late tile in the place of its skeleton, not beside it', () => {
    const waiting = '<!--$?--><template id="B:0"></template><div>…</div><!--/$-->'
    const piece = `<div hidden id="S:7">${link('Late')}</div><script>$RC("B:0","S:7")</script>`
    const { lines } = parse(page(withLeftWing(column(waiting, link('Next'))), piece))
    expect(surnames(lines).map(([leftWing]) => leftWing)).toEqual(['Late', 'Next'])
  })
})

describe('a page that is refused', () => {
  it('is any page cut short', () => {
    const html = teamPage()
    const property = fc.property(fc.nat(html.indexOf('</body>')), (length) => {
      expect(() => parse(html.slice(0, length))).toThrow('cut short')
    })
    fc.assert(property, SEEDED)
  })

  it.each([
    ['has no forward tiles', ''],
    ['2 columns, not 3', grid('forward', [plain('L'), plain('C')])],
    ['read C, LW, RW', withLeftWing(plain('L'), '<b>Center</b><b>Left Wing</b><b>Right Wing</b>')],
    ['never arrived', withLeftWing(column('<template id="P:1"></template>', link('L')))],
    ['several players', withLeftWing(column(`<div>${link('A')}${link('B')}</div>`, link('L')))],
    [
      'cannot be told',
      grid('forward', [column(link('1'), BLANK, BLANK, link('3'), link('4')), FULL, FULL]),
    ],
  ])('gives the reason "%s"', (reason, forwards) => {
    expect(() => parse(page(forwards))).toThrow(reason)
  })
})
