import Color from 'color'

const KEY_COLORS = {
  primary: 'hsl(221, 100%, 84%)',
  secondary: 'hsl(219, 42%, 50%)',
  accent: 'hsl(145, 58%, 65%)',
  tertiary: 'hsl(278, 80%, 84%)',
  neutral: 'hsl(217, 32%, 50%)',
  slate: 'hsl(217, 20%, 50%)',
  amber: 'hsl(45, 100%, 66%)',
  orange: 'hsl(28, 100%, 62%)',
  red: 'hsl(4, 100%, 68%)',
}

/** The first layer. A tone is a key colour at a lightness: `neutral10`, `primary84`. */
export function tone(name) {
  const [, key, lightness] = name.match(/^([a-z]+)(\d+)$/) ?? []
  if (!(key in KEY_COLORS)) throw new Error(`The theme has no role or tone named "${name}"`)
  return Color(KEY_COLORS[key]).lightness(Number(lightness)).hex()
}
