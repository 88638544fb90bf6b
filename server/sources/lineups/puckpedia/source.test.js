import { expect, it } from 'vitest'
import { BlockedError, SourceDownError } from '../errors.js'
import { createPuckPedia } from './source.js'
import { USER_AGENT, startSite } from '../testing/site.js'
import { teamPage } from '../testing/team.js'

const NO_GAP = { gapMs: 0 }
const redirect = (location) => ({ status: 302, headers: { location } })

it('reads robots.txt once and first, uses PuckPedia’s codes, and names itself', async () => {
  const site = await startSite({ '/NAS': teamPage(), '/WAS': teamPage() })
  await site.source.readChart('NSH', NO_GAP)
  await site.source.readChart('WSH', NO_GAP)
  expect(site.paths()).toEqual(['/robots.txt', '/NAS', '/WAS'])
  expect(new Set(site.requests.map(({ userAgent }) => userAgent))).toEqual(new Set([USER_AGENT]))
})

it('follows a redirect within the site', async () => {
  const site = await startSite({ '/TOR': redirect('/light/TOR'), '/light/TOR': teamPage() })
  expect((await site.source.readChart('TOR', NO_GAP)).lines).toHaveLength(4)
})

it('obeys a rule aimed at us, also after a redirect', async () => {
  const site = await startSite({
    '/robots.txt': 'User-agent: HockeyShots\nDisallow: /private',
    '/TOR': redirect('/private/TOR'),
  })
  await expect(site.source.readChart('TOR', NO_GAP)).rejects.toThrow('robots.txt forbids')
  expect(site.paths()).toEqual(['/robots.txt', '/TOR'])
})

it('never follows a redirect to another site', async () => {
  const other = await startSite({ '/TOR': teamPage() })
  const site = await startSite({ '/TOR': redirect(`${other.url}/TOR`) })
  await expect(site.source.readChart('TOR', NO_GAP)).rejects.toThrow('redirected away')
  expect(other.paths()).toEqual([])
})

it.each([
  [{}, '/TOR answered HTTP 404'],
  [{ '/robots.txt': 'User-agent: *\nDisallow: /' }, 'robots.txt forbids reading /TOR'],
  [{ '/key/TOR': redirect('/key/TOR') }, 'too many redirects from /TOR'],
])("keeps a key in the site's address out of its errors: %j", async (pages, message) => {
  const site = await startSite(pages)
  const source = createPuckPedia({ url: `${site.url}/key`, userAgent: USER_AGENT })
  await expect(source.readChart('TOR', NO_GAP)).rejects.toMatchObject({ message })
})

it('gives up on a redirect loop', async () => {
  const site = await startSite({ '/TOR': redirect('/TOR') })
  await expect(site.source.readChart('TOR', NO_GAP)).rejects.toThrow('too many redirects')
})

it('reads no page while robots.txt is unreadable', async () => {
  const site = await startSite({ '/robots.txt': { status: 500 }, '/TOR': teamPage() })
  await expect(site.source.readChart('TOR', NO_GAP)).rejects.toThrow(SourceDownError)
  expect(site.paths()).toEqual(['/robots.txt'])
})

it('takes a 403 on robots.txt as a block', async () => {
  const site = await startSite({ '/robots.txt': { status: 403 } })
  await expect(site.source.readChart('TOR', NO_GAP)).rejects.toThrow(BlockedError)
})

it('passes on how long a 429 asks us to wait', async () => {
  const site = await startSite({ '/TOR': { status: 429, headers: { 'retry-after': '7200' } } })
  await expect(site.source.readChart('TOR', NO_GAP)).rejects.toMatchObject({
    retryAfterMs: 7_200_000,
  })
})

it('holds a page back for the Crawl-delay', async () => {
  const site = await startSite({
    '/robots.txt': 'User-agent: *\nCrawl-delay: 3600',
    '/TOR': teamPage(),
  })
  const options = { ...NO_GAP, signal: AbortSignal.timeout(500) }
  await expect(site.source.readChart('TOR', options)).rejects.toThrow()
  expect(site.paths()).not.toContain('/TOR')
})

it('goes on answering while a page of megabytes is parsed', async () => {
  const padded = teamPage().replace('<main>', `${'<p>Padding</p>'.repeat(100_000)}<main>`)
  const site = await startSite({ '/TOR': padded, '/ping': 'pong' })
  let lines
  const reading = site.source.readChart('TOR', NO_GAP).then((chart) => (lines = chart.lines))
  await expect.poll(() => site.requests[1], { interval: 1 }).toMatchObject({ isOpen: false })
  for (let ping = 0; ping < 20; ping++) await (await fetch(`${site.url}/ping`)).text()
  expect(lines).toBeUndefined()
  expect(await reading).toHaveLength(4)
})
