import { HEAT_LEVELS } from '@hockey/rules'
import Color from 'color'
import { places } from './places'
import { roles } from './roles'
import { tone } from './tones'

const HEAT_TINT = { from: 0.22, to: 0.05 }

const resolve = (layer) =>
  Object.fromEntries(Object.entries(layer).map(([key, name]) => [key, tone(roles[name] ?? name)]))

export const roleColors = resolve(roles)
export const colors = { ...resolve(places), clear: 'transparent' }

/** `color` as it looks at `opacity` on a card, but opaque. */
export const onCard = (color, opacity) =>
  Color(colors.cardBackground).mix(Color(color), opacity).hex()

/** For each heat level, its `color` and its background `gradient`. There is none for `none`. */
export const heatColors = Object.fromEntries(
  HEAT_LEVELS.map(({ level }) => {
    const color = colors[`${level}Border`]
    const gradient = [onCard(color, HEAT_TINT.from), onCard(color, HEAT_TINT.to)]
    return [level, { color, gradient }]
  }),
)
