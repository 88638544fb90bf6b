import { HEAT_LEVELS } from '@hockey/rules'
import Color from 'color'
import { places } from './places'
import { roles } from './roles'
import { tone } from './tones'

/** Graded, so that On Fire stands out late in a game, when most rows are warm. */
const HEAT_STRENGTH = {
  heatingUp: { border: 0.3, tint: [0.06, 0.01] },
  hot: { border: 0.55, tint: [0.15, 0.03] },
  onFire: { border: 1, tint: [0.3, 0.1] },
}

const resolve = (layer) =>
  Object.fromEntries(Object.entries(layer).map(([key, name]) => [key, tone(roles[name] ?? name)]))

export const roleColors = resolve(roles)
export const colors = { ...resolve(places), clear: 'transparent' }

/** `color` as it looks at `opacity` on a card, but opaque. */
const onCard = (color, opacity) => Color(colors.cardBackground).mix(Color(color), opacity).hex()

/** For each heat level, its `color`, `border` and background `gradient`. `none` has none. */
export const heatColors = Object.fromEntries(
  HEAT_LEVELS.map(({ level }) => {
    const color = colors[`${level}Border`]
    const { border, tint } = HEAT_STRENGTH[level]
    const gradient = tint.map((opacity) => onCard(colors[`${level}Glow`], opacity))
    return [level, { color, border: onCard(color, border), gradient }]
  }),
)
