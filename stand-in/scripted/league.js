import { depthChart } from '../clubs/lineup.js'
import { Squads } from '../clubs/squads.js'
import { TEAMS } from '../clubs/teams.js'
import { addDays, easternTime, gameDay } from '../dates.js'
import { GAME_TYPES } from '../feed/clock.js'
import { rosterSpot } from '../feed/playByPlay.js'
import { seasonBetween, seasonOn } from '../seasons.js'
import { ScriptedGame } from './game.js'

const SQUAD_SEED = 1
const REGULAR_SEASON_DAYS = 60
const FIRST_PLAYOFF_NUMBER = 111

/** How many days ago the regular season opened, for today to fall in each phase. */
const DAYS_SINCE_OPENING = { preseason: -7, openingDay: 0, regular: 30, playoffs: 70, summer: 140 }

class ScriptedLeague {
  teams = TEAMS
  games = []
  seasons = []
  #squads = new Squads(TEAMS, SQUAD_SEED)
  #lineups = new Map()
  #pastGames = new Map()
  #gamesAdded = 0

  constructor({ today = gameDay(), phase = 'regular', season }) {
    if (!(phase in DAYS_SINCE_OPENING)) throw new Error(`No phase is called ${phase}`)
    this.today = today
    this.addSeason({ opensOn: -DAYS_SINCE_OPENING[phase], ...season })
  }

  /** The date `day` days from today. */
  date(day) {
    return addDays(this.today, day)
  }

  addSeason({ opensOn, ...fields }) {
    const season = seasonBetween(this.date(opensOn), this.date(opensOn + REGULAR_SEASON_DAYS))
    const last = this.seasons.at(-1)
    this.seasons.push({ ...season, ...(last && { id: last.id + 10_001 }), ...fields })
    return this.seasons.at(-1)
  }

  team(abbrev) {
    const team = this.teams.find((each) => each.abbrev === abbrev)
    if (!team) throw new Error(`No team is called ${abbrev}`)
    return team
  }

  player(team, slot, changes) {
    const player = this.#squads.of(team).find((each) => each.slot === slot)
    if (!player) throw new Error(`${team} has no ${slot}`)
    return Object.assign(player, changes)
  }

  addPlayer(team, details) {
    return this.#squads.add(team, details)
  }

  /** He dresses for games added from now on, as the new team's `slot`, whose holder sits out. */
  trade(player, team, slot = player.slot) {
    const displaced = this.#squads.of(team).find((each) => each.slot === slot)
    if (displaced) displaced.slot = null
    return Object.assign(player, { team, slot })
  }

  addGame({ away = 'BOS', home = 'TOR', day = 0, type = 'regular', startTime } = {}) {
    const gameDate = this.date(day)
    const season = seasonOn(this.seasons, gameDate).id
    const gameType = GAME_TYPES[type] ?? type
    const number = (type === 'playoffs' ? FIRST_PLAYOFF_NUMBER : 1) + this.#gamesAdded++
    const teamFrom = (side) => (typeof side === 'string' ? this.team(side) : side)
    const fixture = {
      id: Math.floor(season / 10_000) * 1_000_000 + gameType * 10_000 + number,
      season,
      gameType,
      gameDate,
      startTime: startTime ?? easternTime(gameDate, '19'),
      away: teamFrom(away),
      home: teamFrom(home),
    }
    const game = new ScriptedGame(fixture, { squads: this.#squads, today: this.today })
    this.games.push(game)
    return game
  }

  removeGame(game) {
    this.games = this.games.filter((each) => each !== game)
  }

  /** One finished game a day for each line, oldest first. Teammates share those games. */
  history(player, lines, { endingOn = -1, type = 'regular' } = {}) {
    return lines.map(({ sog = 0, goals = 0, sinceGoal = sog - goals }, index) => {
      const game = this.#pastGame(player.team, endingOn - (lines.length - 1 - index), type)
      const repeat = (times, play) => Array.from({ length: times }, play)
      game.dress(player)
      repeat(sog - goals - sinceGoal, () => game.shot(player))
      repeat(goals, () => game.goal(player))
      repeat(sinceGoal, () => game.shot(player))
      return game
    })
  }

  /** `changes` is `{ slot: player or null }`. A man moved within the lineup swaps with the holder. */
  releaseLineup(team, changes = {}, { updatedAt = new Date(), starter = 'Confirmed' } = {}) {
    const bySlot = this.#squads.lineup(team)
    for (const [slot, player] of Object.entries(changes)) {
      const vacated = player && Object.keys(bySlot).find((each) => bySlot[each] === player)
      if (vacated) bySlot[vacated] = bySlot[slot]
      bySlot[slot] = player
    }
    this.#lineups.set(team, { ...depthChart(bySlot, updatedAt), starter })
  }

  withdrawLineup(team) {
    this.#lineups.delete(team)
  }

  lineup(team) {
    return this.#lineups.get(team)
  }

  boxScore(game) {
    return game.boxScore()
  }

  roster(team) {
    const season = seasonOn(this.seasons, this.today).id
    return this.#squads.of(team.abbrev).map((player) => rosterSpot(player, team, season))
  }

  #pastGame(home, day, type) {
    const key = `${home} ${day}`
    if (!this.#pastGames.has(key)) {
      const away = home === 'SEA' ? 'SJS' : 'SEA'
      this.#pastGames.set(key, this.addGame({ away, home, day, type }).finish())
    }
    return this.#pastGames.get(key)
  }
}

export const scriptedLeague = (options = {}) => new ScriptedLeague(options)
