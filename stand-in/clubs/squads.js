import { createRandom } from '../random.js'
import { positionOf, SLOTS } from './lineup.js'
import { createNamer } from './names.js'

const FIRST_PLAYER_ID = 9_000_001
const SPARES = ['C5', 'RW5', 'LD4']
const NUMBERS = Array.from({ length: 97 }, (_, index) => index + 2)

/** Made-up players for `teams`. Each has a usual `slot`; those in a spare slot don't dress. */
export class Squads {
  #players = []
  #nextName

  constructor(teams, seed) {
    const random = createRandom(seed)
    this.#nextName = createNamer(random)
    for (const { abbrev } of teams) {
      const numbers = random.shuffle(NUMBERS)
      for (const slot of [...SLOTS, ...SPARES]) {
        this.add(abbrev, { slot, position: positionOf(slot), number: numbers.pop() })
      }
    }
  }

  add(team, details) {
    const player = {
      id: String(FIRST_PLAYER_ID + this.#players.length),
      ...this.#nextName(),
      get name() {
        return `${this.firstName} ${this.lastName}`
      },
      team,
      slot: null,
      position: 'C',
      number: 99,
      ...details,
    }
    this.#players.push(player)
    return player
  }

  of(team) {
    return this.#players.filter((player) => player.team === team)
  }

  /** The team's usual lineup, as `{ LW1: player, … }`. */
  lineup(team) {
    const regulars = this.of(team).filter((player) => SLOTS.includes(player.slot))
    return Object.fromEntries(regulars.map((player) => [player.slot, player]))
  }
}
