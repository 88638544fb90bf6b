import { depthChart } from '../clubs/lineup.js'
import { Squads } from '../clubs/squads.js'
import { TEAMS } from '../clubs/teams.js'
import { addDays, gameDay } from '../dates.js'
import { boxScoreOf } from '../feed/boxScore.js'
import { rosterSpot, unplayedGame } from '../feed/playByPlay.js'
import { gameSecond, isShootout } from '../feed/plays.js'
import { createRandom } from '../random.js'
import { seasonBetween } from '../seasons.js'
import { settledGame } from '../timed/games.js'
import { startNight } from '../timed/night.js'
import { drawIceTime } from './bench.js'
import { drawFixtures } from './fixtures.js'
import { SCENES, stage } from './scenes.js'
import { simulateGame } from './simulation.js'

const DAYS_AHEAD = 14
const BACKUP_STARTS = 0.25
const LINEUP_AGE_MS = 20 * 60 * 1000

const swapped = (lineup, a, b) => ({ ...lineup, [a]: lineup[b], [b]: lineup[a] })

/** A made-up season: `weeks` of history, then a night that opens on games in every state. */
export function simulatedLeague(options = {}) {
  const { seed = 1, speed = 2.5, weeks = 4, together, now = Date.now } = options
  const random = createRandom(seed)
  const nextSeed = () => random.int(1, 2 ** 31 - 1)
  const squads = new Squads(TEAMS, seed)
  const today = gameDay(now())
  const season = seasonBetween(addDays(today, -7 * weeks), addDays(today, DAYS_AHEAD))
  const fixtures = drawFixtures(
    { season, today, gamesToday: SCENES.length, daysAhead: DAYS_AHEAD },
    random,
  )

  function lineupsFor({ away, home, gameDate }) {
    const lineupOf = ({ abbrev }) => {
      const usual = squads.lineup(abbrev)
      return gameDate < today && random.chance(BACKUP_STARTS) ? swapped(usual, 'G1', 'G2') : usual
    }
    return { away: lineupOf(away), home: lineupOf(home) }
  }

  function gameOnAnotherDay(fixture) {
    if (fixture.gameDate > today) return settledGame(() => unplayedGame(fixture))
    const [lineups, gameSeed] = [lineupsFor(fixture), nextSeed()]
    return settledGame(() => simulateGame(fixture, lineups, gameSeed))
  }

  const otherDays = fixtures.filter(({ gameDate }) => gameDate !== today).map(gameOnAnotherDay)
  const scenes = fixtures
    .filter(({ gameDate }) => gameDate === today)
    .map((fixture, index) => ({ ...SCENES[index], fixture }))
  // A night that starts together is for load, so every team plays.
  const calledOff = scenes.filter(({ postponed }) => postponed && !together)
  const played = scenes.filter((scene) => !calledOff.includes(scene))
  const slate = played.map((scene) => {
    const lineups = lineupsFor(scene.fixture)
    return stage(scene, () => simulateGame(scene.fixture, lineups, nextSeed()))
  })

  const opensAt = together ? undefined : 0
  const { nightClock, ...night } = startNight(slate, { ...options, speed, now, opensAt })
  const releasedAt = new Date(now() - LINEUP_AGE_MS)

  function postponedGame({ fixture, at }) {
    const game = unplayedGame({ ...fixture, startTime: nightClock.wallTime(at) })
    return settledGame(() => ({ ...game, gameScheduleState: 'PPD' }))
  }

  function lineup(abbrev) {
    const scene = played.find(({ fixture }) =>
      [fixture.away.abbrev, fixture.home.abbrev].includes(abbrev),
    )
    if (!scene || scene.withoutLineups) return undefined
    const usual = squads.lineup(abbrev)
    const chart =
      nightClock.second() >= (scene.lineChangeAt ?? Infinity)
        ? depthChart(
            swapped(usual, 'RW1', 'RW2'),
            new Date(nightClock.wallTime(scene.lineChangeAt)),
          )
        : depthChart(usual, releasedAt)
    return { ...chart, starter: 'Confirmed' }
  }

  function boxScore(game) {
    const reply = game.playByPlay()
    const played = reply.plays.filter((play) => !isShootout(play))
    const players = [reply.awayTeam, reply.homeTeam].flatMap(({ abbrev }) => squads.of(abbrev))
    const draws = createRandom(reply.id)
    return boxScoreOf(reply, ({ playerId, positionCode }) => {
      const { slot } = players.find(({ id }) => Number(id) === playerId)
      if (positionCode !== 'G') return drawIceTime(slot, draws)
      const wasInNet = played.some(({ details }) => details?.goalieInNetId === playerId)
      return wasInNet ? gameSecond(played.at(-1)) : 0
    })
  }

  return {
    ...night,
    today,
    teams: TEAMS,
    seasons: [season],
    games: [...otherDays, ...night.tonight, ...(options.games ? [] : calledOff.map(postponedGame))],
    roster: (team) => squads.of(team.abbrev).map((player) => rosterSpot(player, team, season.id)),
    lineup,
    boxScore,
  }
}
