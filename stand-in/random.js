import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand'

const STEPS = 2 ** 30

/** Repeatable randomness: the same seed always gives the same draws. */
export function createRandom(seed) {
  const generator = xoroshiro128plus(seed)
  // Neighbouring seeds begin with near-identical draws, and a jump parts them.
  generator.unsafeJump()

  const int = (min, max) => unsafeUniformIntDistribution(min, max, generator)
  const fraction = () => int(0, STEPS - 1) / STEPS

  return {
    int,
    fraction,
    chance: (probability) => fraction() < probability,
    pick: (items) => items[int(0, items.length - 1)],
    shuffle: (items) =>
      items
        .map((item) => ({ item, rank: fraction() }))
        .sort((a, b) => a.rank - b.rank)
        .map(({ item }) => item),
    weighted(items, weightOf) {
      let left = fraction() * items.reduce((sum, item) => sum + weightOf(item), 0)
      return items.find((item) => (left -= weightOf(item)) < 0) ?? items.at(-1)
    },
  }
}
