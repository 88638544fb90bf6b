import { clock, periodSeconds } from '../feed/clock.js'
import { summarize } from '../feed/summary.js'

/** A game that stays as it is. Only its summary is held: `load` gives its play-by-play afresh. */
export const settledGame = (load, summary = summarize(load())) => ({
  id: String(summary.id),
  type: summary.gameType,
  date: summary.gameDate,
  settled: true,
  summary: () => summary,
  playByPlay: load,
})

/** The play-by-play that a finished game had before it began, with no trace of its result. */
export function beforeItBegan(game, gameState = 'FUT') {
  const { periodDescriptor, gameOutcome, situation, summary, goals, ...fixture } = game
  const unplayed = ({ sog, ...team }) => ({ ...team, score: 0 })
  return {
    ...fixture,
    gameState,
    awayTeam: unplayed(game.awayTeam),
    homeTeam: unplayed(game.homeTeam),
    clock: clock(periodSeconds(1)),
    displayPeriod: 1,
    plays: [],
    rosterSpots: [],
  }
}
