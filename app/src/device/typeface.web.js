import latinExtended from '@fontsource-variable/roboto/files/roboto-latin-ext-wght-normal.woff2'
import latin from '@fontsource-variable/roboto/files/roboto-latin-wght-normal.woff2'
import ranges from '@fontsource-variable/roboto/unicode.json'

const face = (url, range) =>
  `@font-face { font-family: Roboto; font-weight: 100 900; font-display: swap;
    src: url("${url}"); unicode-range: ${range} }`

/** The layout is cut for Roboto, and a browser without it may fall back on a far wider face. */
export function installTypeface() {
  // A style sheet, unlike a FontFace, is carried into the copy of the page that a capture draws.
  const sheet = document.head.appendChild(document.createElement('style'))
  sheet.textContent = face(latinExtended, ranges['latin-ext']) + face(latin, ranges.latin)
}
