import { isDeepStrictEqual } from 'node:util'
import { toEntries } from './lineup.js'

const NEAR_GAME_MS = 2 * 60 * 60_000

/** What is known of one team's lineup for one game. */
export class TrackedTeam {
  askedAt = 0
  starterName = null
  /** The last page read, as `{ chart, readAt }`, whether or not it fits the roster. */
  latest = null
  #lastGood = null
  #matchedInputs = null
  #published = null

  constructor(fixture) {
    this.fixture = fixture
  }

  isDue(now, pace) {
    const { players, state, startTime } = this.fixture
    const isNear = state !== 'scheduled' || Date.parse(startTime) - now <= NEAR_GAME_MS
    const interval = isNear ? pace.lineupNearGame : pace.lineupIdle
    return players.length > 0 && now - this.askedAt >= interval
  }

  /**
   * Matches again if the page, the players or the starter changed, and hands a changed lineup to
   * `onLineup`. Returns `{ refusal }` for the latest page, or null if there was nothing to do.
   */
  refresh(onLineup) {
    const inputs = [this.latest, [...this.fixture.players], this.starterName]
    const isReady = this.latest && this.fixture.players.length > 0
    if (!isReady || isDeepStrictEqual(inputs, this.#matchedInputs)) return null

    const { entries, refusal } = this.#match(this.latest)
    if (entries) this.#lastGood = this.latest
    const usable = entries ?? (this.#lastGood && this.#match(this.#lastGood).entries)
    if (usable) this.#publishIfChanged(usable, onLineup)
    this.#matchedInputs = inputs
    return { refusal }
  }

  #match({ chart }) {
    try {
      return { entries: toEntries(chart, this.fixture.players, this.starterName) }
    } catch (error) {
      return { refusal: error.message }
    }
  }

  #publishIfChanged(entries, onLineup) {
    const { chart, readAt } = this.#lastGood
    const content = structuredClone([chart.updatedAt, entries])
    if (isDeepStrictEqual(content, this.#published)) return
    const { gameId, teamId } = this.fixture
    onLineup({ gameId, teamId, updatedAt: chart.updatedAt ?? readAt, entries })
    this.#published = content
  }
}
