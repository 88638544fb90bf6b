import { GAME_MODEL, RATE_MODEL, REGULATION_SECONDS, forecastShots, mean, shotRate } from '#rules'

export const SHIPPED_MODEL = { ...RATE_MODEL, ...GAME_MODEL }

const PROBE = 0.1
const MOST_PROBES_IN_A_STEP = 5

// The app does without the next two. They are here so that the trials can measure them.

/** The share of the time left that is a power play, for his team (above 0) or against it. */
function powerPlayShare({ time, game }, { teamId }) {
  if (game.ppTeamId === null) return 0
  const share = game.ppSecondsLeft / Math.max(game.ppSecondsLeft, REGULATION_SECONDS - time)
  return game.ppTeamId === teamId ? share : -share
}

/** His ice time in his last three games against his last twenty. */
function iceTimeTrend({ log }) {
  const times = log.slice(0, 20).flatMap(({ toiSeconds }) => toiSeconds || [])
  return times.length === 0 ? 1 : mean(times.slice(0, 3)) / mean(times)
}

/** A function from each look at his game to the chances that the app would have shown. */
export function forecasterOf(appearance, model) {
  const { game, player } = appearance
  const rate = shotRate(game, player, appearance, model)
  const { iceTimeWeight = 0, powerPlayWeight = 0 } = model
  const usage = iceTimeWeight ? iceTimeTrend(appearance.history) ** iceTimeWeight : 1
  return (look) => {
    const shots = rate.shots * usage * Math.exp(powerPlayWeight * powerPlayShare(look, player))
    const { sog, attempts } = look
    const line = { teamId: player.teamId, sog, attempts, rate: { shots, attempts: rate.attempts } }
    return forecastShots(look.game, line, model).atLeast
  }
}

/** The squared errors of all ten targets, averaged over every look. */
export function errorOf(appearances, model) {
  let total = 0
  let looks = 0
  for (const appearance of appearances) {
    for (const chances of appearance.looks.map(forecasterOf(appearance, model))) {
      chances.forEach((chance, index) => (total += (chance - Number(appearance.sog > index)) ** 2))
      looks += 1
    }
  }
  return total / looks
}

/** Moves each named constant in turn to the bottom of a parabola through three tries. */
export function fit(appearances, start, { names, rounds }) {
  let model = start
  let error = errorOf(appearances, model)
  for (const name of Array(rounds).fill(names).flat()) {
    const moved = (probes) => {
      const tried = { ...model, [name]: model[name] * Math.exp(probes * PROBE) }
      return { model: tried, error: errorOf(appearances, tried) }
    }
    const [below, above] = [moved(-1), moved(1)]
    const curve = Math.max(Number.EPSILON, below.error + above.error - 2 * error)
    const bottom = (below.error - above.error) / (2 * curve)
    const step = moved(Math.sign(bottom) * Math.min(MOST_PROBES_IN_A_STEP, Math.abs(bottom)))
    if (step.error < error) ({ model, error } = step)
  }
  return model
}
