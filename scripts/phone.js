// The backend on the local network, and Expo's dev server beside it. Arguments go to the backend.
import { spawn } from 'node:child_process'
import { createRequire } from 'node:module'
import { join } from 'node:path'

import { ROOT } from './run.js'

const expoCli = createRequire(join(ROOT, 'app/')).resolve('expo/bin/cli')
const port = process.env.PORT || '3000'

const backend = spawn(process.execPath, [join(ROOT, 'cli/index.js'), ...process.argv.slice(2)], {
  env: { HOST: '0.0.0.0', ...process.env },
  stdio: ['ignore', 'inherit', 'inherit'],
})
// Not offline: Expo Go on an iPhone opens only a manifest that names the account signed in.
const expo = spawn(process.execPath, [expoCli, 'start'], {
  cwd: join(ROOT, 'app'),
  env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_PORT: port },
  stdio: 'inherit',
})

const stopBoth = () => [backend, expo].forEach((child) => child.kill())
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopBoth)
for (const child of [backend, expo]) {
  child.on('exit', (code) => {
    process.exitCode ||= code ?? 0
    stopBoth()
  })
}
