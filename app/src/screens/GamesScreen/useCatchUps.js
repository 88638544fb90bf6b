import { useState } from 'react'

/** A push brings a shot or two. More rows changed at once means that the fan has been away. */
const MOST_NEWS = 2

function isCatchUp(before, after) {
  const shots = new Map(before.map(({ id, line }) => [id, line?.sog]))
  const changed = after.filter(({ id, line }) => shots.has(id) && shots.get(id) !== line?.sog)
  return changed.length > MOST_NEWS
}

/** How many times the list has caught up. Its rows then snap into place, and do not all slide. */
export function useCatchUps(items) {
  const [seen, setSeen] = useState({ items, count: 0 })
  if (seen.items !== items) {
    setSeen({ items, count: seen.count + Number(isCatchUp(seen.items, items)) })
  }
  return seen.count
}
