const NAME = '[id^="player-name-"]'
const NUMBER = '[id^="jersey-number-"]'
const COLUMNS_IN_GRID = 3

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

function readTile($, cell) {
  const name = cell.find(NAME).addBack(NAME)
  if (name.length > 1) throw new Error('one place in the grid holds several players')
  const lastName = name.find('div').first().text().trim() || name.text().trim()
  if (!lastName) return null
  const images = cell.find(`${NUMBER} img`).toArray()
  const digits = images.map((image) => $(image).attr('alt')).join('')
  return { lastName, number: /^\d{1,2}$/.test(digits) ? Number(digits) : null }
}

/** The three columns of the grid `#nhl-{name}-tiles`, top down, with null for an empty tile. */
export function readGrid($, name, headings) {
  const section = $(`[id="nhl-${name}-tiles"]`).has(NAME).first()
  if (section.length === 0) throw new Error(`the page has no ${name} tiles`)
  if (section.find('template[id]').length > 0) throw new Error(`some ${name} tiles never arrived`)

  const titles = section.find(`[id="nhl-${name}-titles"]`)
  const headingRow = (titles.length > 0 ? titles : section.children()).first()
  checkHeadings($, headingRow, headings)

  const columns = partsOf(headingRow.next()).toArray()
  if (columns.length !== COLUMNS_IN_GRID) {
    throw new Error(`the ${name} grid has ${columns.length} columns, not ${COLUMNS_IN_GRID}`)
  }
  return columns.map((column) =>
    partsOf($(column))
      .toArray()
      .map((cell) => readTile($, $(cell))),
  )
}
