const EDITION_SECONDS = 20
const CACHE_CONTROL = 'no-transform, max-age=19, s-maxage=19'

/**
 * The league's cache: every reply turns over at once, each 20 s. `second` is the length of a league
 * second in ms, and `offset` moves the turnover off the clock's :00, :20 and :40.
 */
export function createEditions(league, { second, offset = 0 }) {
  const length = EDITION_SECONDS * second
  const numberAt = (time) => Math.floor((time - offset) / length)
  const startOf = (number) => number * length + offset
  let current = { number: null }

  return {
    /** When the first edition to hold something that happened at `time` comes out. */
    after: (time) => startOf(numberAt(time) + 1),

    at(time) {
      const number = numberAt(time)
      if (number !== current.number) current = { number, copies: new Map() }
      const { copies } = current
      const age = Math.floor((time - startOf(number)) / second)

      return {
        number,
        headers: (editionsBack = 0) => ({
          'cache-control': CACHE_CONTROL,
          age: age + editionsBack * EDITION_SECONDS,
          etag: `W/"${Math.floor(startOf(number + 1 - editionsBack) / second).toString(16)}--gzip"`,
        }),

        // A scripted league has no past, so its copy is made at the edition's first request.
        copyOf(path, answer) {
          if (!copies.has(path)) {
            const content = league.asOf ? league.asOf(startOf(number), answer) : answer()
            copies.set(path, content && JSON.stringify(content))
          }
          return copies.get(path)
        },
      }
    },
  }
}
