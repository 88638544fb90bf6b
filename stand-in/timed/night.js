import { UnfoldingGame } from './unfoldingGame.js'

const LEAD_IN_SECONDS = 10
/** No real game has a number this high, so copies take their ids from here on. */
const FIRST_COPY_NUMBER = 5001

function chosen(slate, games) {
  if (games === undefined) return slate
  if (!Array.isArray(games)) return slate.slice(0, games)
  return games.map((id) => {
    const entry = slate.find(({ game }) => String(game.id) === String(id))
    if (!entry) throw new Error(`Game ${id} was not played that night`)
    return entry
  })
}

function multiplied(slate, copies) {
  const extras = Array.from({ length: copies - 1 }, () => slate).flat()
  const renumbered = extras.map(({ game, dropsAt }, index) => {
    const id = game.id - (game.id % 10_000) + FIRST_COPY_NUMBER + index
    return { game: { ...game, id }, dropsAt }
  })
  return [...slate, ...renumbered]
}

/** Turns wall-clock ms into the night's seconds and back. It starts when it is made. */
function createNightClock({ opensAt, speed, now }) {
  const openedAt = now()
  let stoppedAt = null
  return {
    asOf(time, look) {
      stoppedAt = time
      try {
        return look()
      } finally {
        stoppedAt = null
      }
    },
    second: () => opensAt + (((stoppedAt ?? now()) - openedAt) / 1000) * speed,
    wallTime: (second) => Math.ceil(openedAt + ((second - opensAt) * 1000) / speed),
  }
}

/**
 * Starts a night. `slate` lists finished games as `{ game, dropsAt }`, in seconds on any one scale.
 * It opens `startAt` minutes after the first puck drop, else at `opensAt`, else just before it.
 */
export function startNight(slate, options) {
  const { speed, startAt, together, games, copies = 1, playDelay = [0, 0], now } = options
  if (!(speed > 0 && Number.isFinite(speed))) throw new Error('The speed must be a number above 0')

  const entries = multiplied(chosen(slate, games), copies)
  const firstDrop = entries.length > 0 ? Math.min(...entries.map(({ dropsAt }) => dropsAt)) : 0
  const opensAt =
    startAt === undefined
      ? (options.opensAt ?? firstDrop - LEAD_IN_SECONDS)
      : firstDrop + startAt * 60
  const nightClock = createNightClock({ opensAt, speed, now })
  const tonight = entries.map(
    ({ game, dropsAt }) =>
      new UnfoldingGame(game, { dropsAt: together ? firstDrop : dropsAt, nightClock, playDelay }),
  )

  return {
    tonight,
    nightClock,
    asOf: nightClock.asOf,
    shots: () => tonight.flatMap((game) => game.shots()).sort((a, b) => a.appearsAt - b.appearsAt),
    isOver: () => tonight.every((game) => game.isOver),
  }
}
