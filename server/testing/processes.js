import { spawn } from 'node:child_process'
import { randomInt } from 'node:crypto'
import { once } from 'node:events'
import { createServer } from 'node:net'
import { fileURLToPath } from 'node:url'

const COMMAND = fileURLToPath(new URL('../../cli/index.js', import.meta.url))

/** It is below the ports that the system hands out, so no connection takes it while it lies unused. */
export async function freePort() {
  const port = randomInt(20_000, 32_000)
  const probe = createServer().listen(port, '127.0.0.1')
  try {
    await once(probe, 'listening')
  } catch {
    return freePort()
  }
  await once(probe.close(), 'close')
  return port
}

/** A child process with its output so far. `until(pattern)` resolves to the first match in it. */
export function launch(program, args, env) {
  const child = spawn(program, args, { env: { ...process.env, NO_COLOR: '1', ...env } })
  const exited = once(child, 'close').then(([code]) => code)
  let output = ''
  child.setMaxListeners(0)
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => {
      output += chunk
      child.emit('output')
    })
  }
  process.once('exit', () => child.kill('SIGKILL')).setMaxListeners(0)

  return {
    pid: child.pid,
    exited,
    output: () => output,

    until: (pattern) =>
      new Promise((resolve, reject) => {
        const look = () => pattern.test(output) && resolve(pattern.exec(output))
        child.on('output', look)
        exited.then(() => reject(new Error(`${program} ended before ${pattern}:\n${output}`)))
        look()
      }),

    kill(signal = 'SIGKILL') {
      child.kill(signal)
      return exited
    },
  }
}

export const launchCommand = (args, env) => launch(process.execPath, [COMMAND, ...args], env)

/** A launched server, once it is serving. */
export async function serving(server) {
  const [, url] = await server.until(/Open (http:\S+)/)
  return { ...server, url, get: async (path) => (await fetch(url + path)).json() }
}

export const launchServer = (env, args = []) => serving(launchCommand(args, env))

export async function launchRedis(port, options = []) {
  const redis = launch('redis-server', [
    '--port',
    port,
    '--bind',
    '127.0.0.1',
    '--save',
    '',
    ...options,
  ])
  await redis.until(/Ready to accept/)
  return redis
}
