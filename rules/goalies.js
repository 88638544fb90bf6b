export const TIER_MIN_SHOTS = 5

/** Best first. */
export const GOALIE_TIERS = [
  { tier: 'elite', from: 0.93 },
  { tier: 'solid', from: 0.9 },
  { tier: 'shaky', from: 0.88 },
  { tier: 'struggling', from: 0 },
]

/** Rounded to the three decimals that fans see, so a tier never disagrees with its figure. */
export function savePercentage(saves, shotsAgainst) {
  return shotsAgainst === 0 ? null : Math.round((saves * 1000) / shotsAgainst) / 1000
}

export function goalieTier(saves, shotsAgainst) {
  if (shotsAgainst < TIER_MIN_SHOTS) return null
  const shown = savePercentage(saves, shotsAgainst)
  return GOALIE_TIERS.find(({ from }) => shown >= from).tier
}

/** The hockey way: ".917", "1.000". */
export function formatSavePercentage(svPct) {
  return svPct.toFixed(3).replace(/^0/, '')
}
