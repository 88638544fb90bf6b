/** What a stand-in's `requests` show of the server's manners toward the league. */
export function trafficOf(requests, { today, gameIds = [] } = {}) {
  const all = requests.filter(({ path, status }) => path.startsWith('/v1/') && status)
  const playsPaths = gameIds.map((id) => `/v1/gamecenter/${id}/play-by-play`)
  const live = all.filter(({ path }) => path === `/v1/score/${today}` || playsPaths.includes(path))
  const copies = live.filter(({ edition }) => edition).map(({ path, edition }) => path + edition)
  return {
    requests: all.length,
    live: live.length,
    repeats: copies.length - new Set(copies).size,
    /** When each run of 429s began. */
    blocks: all
      .filter(({ status }, i) => status === 429 && all[i - 1]?.status !== 429)
      .map(({ at }) => at),
  }
}
