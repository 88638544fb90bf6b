import { once } from 'node:events'
import { createServer } from 'node:http'
import { onTestFinished } from 'vitest'
import { createPuckPedia } from '../index.js'

export const USER_AGENT = 'HockeyShots/1.0 (test)'

/**
 * A loopback site for one test, and a source that reads it. `pages` maps a path to a body or to
 * `{ status, headers, body, hangs }`, and may be changed while the site runs.
 */
export async function startSite(pages) {
  const requests = []
  const server = createServer((request, response) => {
    const [path] = request.url.split('?')
    const seen = { path, userAgent: request.headers['user-agent'], isOpen: true }
    requests.push(seen)
    response.on('close', () => (seen.isOpen = false))
    const page = pages[path] ?? { status: 404 }
    const { status = 200, headers, body, hangs } = typeof page === 'string' ? { body: page } : page
    if (!hangs) response.writeHead(status, headers).end(body)
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => server.close().closeAllConnections())

  const url = `http://127.0.0.1:${server.address().port}`
  return {
    url,
    pages,
    requests,
    paths: () => requests.map(({ path }) => path),
    source: createPuckPedia({ url, userAgent: USER_AGENT }),
  }
}
