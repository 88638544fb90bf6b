// These scripts run before anything is installed, so they import only what Node ships.
import { spawnSync } from 'node:child_process'
import { fileURLToPath } from 'node:url'

export const ROOT = fileURLToPath(new URL('..', import.meta.url))

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }

/** Runs a shell command from the project's root, and exits as it did if it fails. */
export function run(command, env) {
  const options = { cwd: ROOT, shell: true, stdio: 'inherit', env: { ...process.env, ...env } }
  const { status } = spawnSync(command, options)
  if (status !== 0) process.exit(status ?? 1)
}
