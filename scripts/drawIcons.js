// Draws the app's icon, adaptive icon, splash image and favicon into app/assets.
import { fileURLToPath } from 'node:url'
import { chromium } from '@playwright/test'

import { launchOptions } from '../playwright.config.js'

const GROUND = '#111822'
const PUCK_TOP = '#adc6ff'
const PUCK_SIDE = '#5c7fc7'
const HEAT_BARS = [
  { x: 24, top: 42, colour: '#ffd24d' },
  { x: 42.5, top: 26, colour: '#ff9a3d' },
  { x: 61, top: 8, colour: '#ff6257' },
]

/** `span` is the share of the image that the mark fills. Android crops to the middle two thirds. */
const IMAGES = [
  { name: 'icon', size: 1024, span: 0.76, cornerRadius: 0 },
  { name: 'adaptive-icon', size: 1024, span: 0.5 },
  { name: 'splash', size: 1024, span: 0.6 },
  { name: 'favicon', size: 96, span: 0.86, cornerRadius: 20 },
]

const drawBar = ({ x, top, colour }) =>
  `<path d="M${x} 68 V${top + 4} q0 -4 4 -4 h7 q4 0 4 4 V68 a7.5 2.4 0 0 1 -15 0z" fill="${colour}"/>`

/** Three bars, one for each heat level, rising out of a puck. Drawn on a 100 × 100 grid. */
const MARK = `
  <path d="M8 66 v14 a42 13 0 0 0 84 0 v-14z" fill="${PUCK_SIDE}"/>
  <ellipse cx="50" cy="66" rx="42" ry="13" fill="${PUCK_TOP}"/>
  <ellipse cx="50" cy="66" rx="35" ry="9" fill="${GROUND}"/>
  ${HEAT_BARS.map(drawBar).join('')}`

function drawImage({ size, span, cornerRadius }) {
  const margin = 50 * (1 - span)
  const hasGround = cornerRadius !== undefined
  return `<body style="margin: 0">
    <svg width="${size}" height="${size}" viewBox="0 0 100 100" style="display: block">
      ${hasGround ? `<rect width="100" height="100" rx="${cornerRadius}" fill="${GROUND}"/>` : ''}
      <g transform="translate(${margin} ${margin}) scale(${span})">${MARK}</g>
    </svg>`
}

const browser = await chromium.launch(launchOptions)
const page = await browser.newPage()
for (const image of IMAGES) {
  const path = fileURLToPath(new URL(`../app/assets/${image.name}.png`, import.meta.url))
  await page.setViewportSize({ width: image.size, height: image.size })
  await page.setContent(drawImage(image))
  await page.screenshot({ path, omitBackground: true })
  console.log(path)
}
await browser.close()
