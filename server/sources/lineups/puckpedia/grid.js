import { unescape } from 'node:querystring'

import { foldName } from '#rules'

const NAME = '[id^="player-name-"]'
const NUMBER = '[id^="jersey-number-"]'
const LINK = 'a[href*="/player/"]'
const DIVIDER = 'hr, br, h1, h2, h3, h4, h5, h6, [role="separator"], [class*="divider"]'
const ROW_LABEL = /\b(line|pair(ing)?)\b/i
const USUAL_TILES = { LW: 4, C: 4, RW: 4, LD: 3, RD: 3, G: 2 }

// The headings' wording is unknown, so any other text is let pass.
const HEADINGS = {
  LW: /^(lw|left wing(er)?s?)$/i,
  C: /^(c|cent(er|re)s?)$/i,
  RW: /^(rw|right wing(er)?s?)$/i,
  LD: /^(ld|left d(efen[cs]e(m[ae]n)?)?)$/i,
  RD: /^(rd|right d(efen[cs]e(m[ae]n)?)?)$/i,
  G: /^(g|goal(ie|tender)s?)$/i,
}

function checkHeadings($, headingRow, expected) {
  const found = headingRow
    .find('*')
    .addBack()
    .contents()
    .toArray()
    .filter((node) => node.type === 'text')
    .flatMap((node) => expected.filter((name) => HEADINGS[name].test($(node).text().trim())))
  const distinct = [...new Set(found)]
  const isInOrder = distinct.join() === expected.filter((name) => distinct.includes(name)).join()
  if (!isInOrder)
    throw new Error(`the columns read ${distinct.join(', ')}, not ${expected.join(', ')}`)
}

/** The children of `element`, looking through wrappers that hold several tiles and nothing else. */
function partsOf(element) {
  const children = element.children()
  const isWrapper = children.length === 1 && children.find(NAME).length > 1
  return isWrapper ? partsOf(children) : children
}

/** A column's cells, also where a label stands beside one wrapper of them all. */
function cellsOf(column) {
  const holders = column.children().has(NAME)
  const isWrapper = holders.length === 1 && holders.find(NAME).length > 1
  return isWrapper ? cellsOf(holders) : column.children()
}

/** The given name in a link such as `/player/jack-hughes`, or null if the link has another form. */
function linkedFirstName(href = '', lastName) {
  const letters = (text) => foldName(text).replace(/[^a-z]/g, '')
  const slug = letters(unescape(/\/player\/([^/?#]*)/.exec(href)?.[1] ?? ''))
  const surname = letters(lastName)
  return (slug.endsWith(surname) && slug.slice(0, -surname.length)) || null
}

function readTile($, cell) {
  const name = cell.find(NAME).addBack(NAME)
  if (name.length > 1) throw new Error('one place in the grid holds several players')
  const lastName = name.find('div').first().text().trim() || name.text().trim()
  if (!lastName) return null
  const images = cell.find(`${NUMBER} img`).toArray()
  const digits = images.map((image) => $(image).attr('alt')).join('')
  return {
    firstName: linkedFirstName(cell.find(LINK).addBack(LINK).attr('href'), lastName),
    lastName,
    number: /^\d{1,2}$/.test(digits) ? Number(digits) : null,
  }
}

function isLabel(cell) {
  if (cell.find(NAME).addBack(NAME).length > 0) return false
  const text = cell.text().trim()
  return cell.is(DIVIDER) || [ROW_LABEL, ...Object.values(HEADINGS)].some((form) => form.test(text))
}

/**
 * A cell with no name is an empty tile or a divider, and mistaking one for the other would shift
 * every line below it. It is a divider if it runs across the grid, or if its column is full anyway.
 */
function withoutDividers(columns, headings) {
  const fullest = Math.max(...columns.map((cells) => cells.filter(Boolean).length))
  return columns.map((cells, index) => {
    const tiles = cells.filter(Boolean)
    const usual = USUAL_TILES[headings[index]]
    const places = cells.filter((_, row) => columns.some((other) => other[row]))
    const depth = places.findLastIndex(Boolean) + 1
    const room = headings[index] === 'G' ? usual : Math.max(usual, fullest)
    if (depth <= room) return places
    if (tiles.length >= usual) return tiles
    throw new Error(`the ${headings[index]} column's empty tiles cannot be told from its dividers`)
  })
}

/** The row of headings whose next sibling holds the tiles. */
function findHeadingRow($, name) {
  return $(`[id="nhl-${name}-titles"], [id="nhl-${name}-tiles"] > :first-child`)
    .filter((_, row) => $(row).nextAll().has(NAME).length > 0)
    .first()
}

/** A column for each of `headings`, top down, with null for an empty tile. */
export function readGrid($, name, headings) {
  const headingRow = findHeadingRow($, name)
  if (headingRow.length === 0) throw new Error(`the page has no ${name} tiles`)
  checkHeadings($, headingRow, headings)

  const grid = headingRow.nextAll().has(NAME).first()
  if (grid.find('template[id]').length > 0) throw new Error(`some ${name} tiles never arrived`)
  const parts = partsOf(grid)
  const columns = (parts.length > headings.length ? parts.has(NAME) : parts).toArray()
  if (columns.length < headings.length) {
    throw new Error(`the ${name} grid has ${columns.length} columns, not ${headings.length}`)
  }
  const readColumn = (column) =>
    cellsOf($(column))
      .toArray()
      .filter((cell) => !isLabel($(cell)))
      .map((cell) => readTile($, $(cell)))
  return withoutDividers(columns.slice(0, headings.length).map(readColumn), headings)
}
