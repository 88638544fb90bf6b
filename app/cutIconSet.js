// The icon set has some 7,000 icons. This keeps those that the app or Paper names in a string.
const { mkdirSync, readFileSync, readdirSync, writeFileSync } = require('node:fs')
const { basename, dirname, join } = require('node:path')
const subsetFont = require('subset-font')

const ICON_SET = '@react-native-vector-icons/material-design-icons'
const FONT = require.resolve(`${ICON_SET}/fonts/MaterialDesignIcons.ttf`)
const GLYPHS = require.resolve(`${ICON_SET}/glyphmaps/MaterialDesignIcons.json`)
const PAPER = dirname(require.resolve('react-native-paper/package.json'))
const OUTPUT = join(__dirname, 'cut-icons')

const stringsUnder = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((name) => name.endsWith('.js'))
    .flatMap((name) => readFileSync(join(folder, name), 'utf8').match(/(?<=['"])[\w-]+(?=['"])/g))

/** Writes the cut font and glyph map, and gives their paths by those of the whole ones. */
exports.cutIconSet = async () => {
  const named = new Set([join(__dirname, 'src'), join(PAPER, 'lib/module')].flatMap(stringsUnder))
  const glyphs = Object.entries(require(GLYPHS)).filter(([name]) => named.has(name))
  const characters = String.fromCodePoint(...glyphs.map(([, code]) => code))

  function replace(original, content) {
    const path = join(OUTPUT, basename(original))
    writeFileSync(path, content)
    return [original, path]
  }
  mkdirSync(OUTPUT, { recursive: true })
  return new Map([
    replace(FONT, await subsetFont(readFileSync(FONT), characters)),
    replace(GLYPHS, JSON.stringify(Object.fromEntries(glyphs))),
  ])
}
