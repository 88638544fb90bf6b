// `npm run phone`, with a stand-in for Expo's own API.
import { once } from 'node:events'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { createServer } from 'node:http'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { expect, onTestFinished, test } from 'vitest'

import { ROOT } from '../scripts/run.js'
import { freePort, launch } from '../server/testing/processes.js'

const USER = { __typename: 'User', id: '1', username: 'tester', accounts: [] }

/** The environment of a developer who has signed in. Every request of Expo's ends at the stand-in. */
async function signedIn() {
  const api = createServer((request, response) => {
    response.writeHead(200, { 'content-type': 'application/json' })
    response.end(JSON.stringify({ data: { meActor: USER } }))
  })
  api.on('connect', (request, socket) => {
    socket.write('HTTP/1.1 200 OK\r\n\r\n')
    api.emit('connection', socket)
  })
  await once(api.listen(0, '127.0.0.1'), 'listening')
  const home = mkdtempSync(join(tmpdir(), 'expo-home-'))
  writeFileSync(join(home, 'state.json'), JSON.stringify({ auth: { sessionSecret: 'made-up' } }))
  onTestFinished(() => {
    api.close().closeAllConnections()
    rmSync(home, { recursive: true })
  })
  const proxy = `http://127.0.0.1:${api.address().port}`
  return {
    __UNSAFE_EXPO_HOME_DIRECTORY: home,
    EXPO_LOCAL: '1',
    EXPO_OFFLINE: undefined,
    EXPO_UNSTABLE_HEADLESS: '1',
    HTTP_PROXY: proxy,
    HTTPS_PROXY: proxy,
    NO_PROXY: '',
  }
}

test('the manifest names the account that Expo Go checks, and the host of the backend', async () => {
  const [port, metroPort] = await Promise.all([freePort(), freePort()])
  const phone = launch(process.execPath, [join(ROOT, 'scripts/phone.js'), 'demo'], {
    ...(await signedIn()),
    CI: '1',
    HOST: '127.0.0.1',
    PORT: port,
    RCT_METRO_PORT: metroPort,
  })
  onTestFinished(() => phone.kill('SIGTERM'))
  await Promise.all([phone.until(/Open http/), phone.until(/Waiting on http/)])

  const headers = { 'expo-platform': 'ios', accept: 'application/expo+json' }
  const manifest = await (await fetch(`http://127.0.0.1:${metroPort}`, { headers })).json()
  const { expoGo, expoClient } = manifest.extra
  expect([expoGo.username, expoClient.sdkVersion]).toEqual(['tester', '57.0.0'])

  const [host] = expoClient.hostUri.split(':')
  expect((await fetch(`http://${host}:${port}/meta`)).status).toBe(200)
}, 180_000)
