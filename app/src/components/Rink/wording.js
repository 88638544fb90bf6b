import { distanceToNet } from '@hockey/rules'
import { t } from '../../i18n'
import { spoken } from '../../i18n/phrases'

const RANGES = { close: [0, 20], middle: [20, 40], far: [40, Infinity] }

/** "2 goals, 3 saved, 1 missed. 4 from within 20 feet, 2 from over 40 feet." */
export function placesInWords(places) {
  if (places.length === 0) return t('rink.empty')
  const phrase = (key, test, values) => {
    const count = places.filter(test).length
    return count > 0 && t(key, { count, ...values })
  }
  const kinds = ['goal', 'shot', 'miss'].map((kind) =>
    phrase(`rink.${kind}`, (place) => place.kind === kind),
  )
  const ranges = Object.entries(RANGES).map(([name, [from, to]]) => {
    const isInRange = (place) => distanceToNet(place) >= from && distanceToNet(place) < to
    return phrase(`rink.range.${name}`, isInRange, { from, to })
  })
  return t('rink.summary', { kinds: spoken(...kinds), ranges: spoken(...ranges) })
}
