import { LRUCache } from 'lru-cache'
import { createRandom } from '../random.js'
import { FAULTS } from './faults.js'
import { json, toReply } from './replies.js'

const PATHS_REMEMBERED = 48
const REPLIES_REMEMBERED = 4

/** What a test has asked to be different about replies: overrides, edits and faults. */
export class Tampering {
  #overrides = []
  #edits = []
  #faults = []
  #earlier = new LRUCache({ max: PATHS_REMEMBERED })

  serve(match, content) {
    this.#overrides.push({ match, content })
  }

  edit(match, change) {
    this.#edits.push({ match, change })
  }

  failWith(name, { match = /./, times = Infinity, share = 1, seed = 1, ...options } = {}) {
    if (!(name in FAULTS)) throw new Error(`No fault is called ${name}`)
    this.#faults.push({ name, match, times, share, random: createRandom(seed), options })
  }

  heal() {
    this.#overrides = []
    this.#edits = []
    this.#faults = []
  }

  touches(path) {
    return [...this.#overrides, ...this.#edits, ...this.#faults].some(({ match }) =>
      match.test(path),
    )
  }

  /** `answer` gives the content that is due, and `fresh` gives it past any cache. */
  async apply(path, answer, fresh) {
    const reply = this.#edited(path, toReply(await this.#content(path, answer)))
    const earlier = this.#earlier.get(path) ?? []
    const fault = this.#faults.find(
      ({ match, times, share, random }) => match.test(path) && times > 0 && random.chance(share),
    )
    if (fault) {
      fault.times -= 1
      return FAULTS[fault.name](reply, fault.options, { earlier, fresh })
    }
    if (reply.body !== earlier.at(-1)?.body) {
      this.#earlier.set(path, [...earlier, reply].slice(-REPLIES_REMEMBERED))
    }
    return reply
  }

  #content(path, answer) {
    const override = this.#overrides.findLast(({ match }) => match.test(path))
    if (!override) return answer()
    return typeof override.content === 'function' ? override.content(path) : override.content
  }

  #edited(path, reply) {
    if (reply.status !== 200) return reply
    return this.#edits
      .filter(({ match }) => match.test(path))
      .reduce((current, { change }) => {
        if (current.type !== 'application/json') return { ...current, body: change(current.body) }
        const value = JSON.parse(current.body)
        change(value)
        return json(value)
      }, reply)
  }
}
