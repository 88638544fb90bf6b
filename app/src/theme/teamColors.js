import Color from 'color'
import { colors } from './colors'

const MIN_CONTRAST = 4
const MIN_DISTANCE = 40
const LIGHTNESS_STEP = 2
const AWAY_LIGHTNESS = 90

const chip = Color(colors.chipBackground)

/** Distance in Lab space, which follows how different two colours look. */
export function colorDistance(a, b) {
  const [first, second] = [a, b].map((color) => Color(color).lab().array())
  return Math.hypot(...first.map((value, axis) => value - second[axis]))
}

/** A club's colour, lightened until it can be seen on the app's dark grounds. */
export function visibleColor(teamColor = colors.unknownTeam) {
  let color = Color(teamColor)
  while (color.contrast(chip) < MIN_CONTRAST) {
    color = Color(color.lightness(color.lightness() + LIGHTNESS_STEP).hex())
  }
  return color.hex()
}

/** Two visible colours that differ. As on the ice, the visitors wear white when they would clash. */
export function matchupColors(awayColor, homeColor) {
  const [away, home] = [visibleColor(awayColor), visibleColor(homeColor)]
  if (colorDistance(away, home) >= MIN_DISTANCE) return { away, home }
  const white = Color(away).desaturate(0.6).lightness(AWAY_LIGHTNESS).hex()
  return {
    away: white,
    home: colorDistance(white, home) >= MIN_DISTANCE ? home : colors.unknownTeam,
  }
}
