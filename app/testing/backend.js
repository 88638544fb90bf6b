import { fork } from 'node:child_process'
import { once } from 'node:events'
import path from 'node:path'

/**
 * Starts `backendProcess.mjs`. `scriptedLeague` and `startStack` work as they do in Node, except
 * that every method, of theirs and of what they return, must be awaited.
 */
export function forkBackend() {
  const child = fork(path.join(__dirname, 'backendProcess.mjs'), { execArgv: [] })
  const waiting = []

  child.on('message', ({ id, result, error }) => {
    if (error) waiting[id].reject(new Error(error))
    else waiting[id].resolve(result?.handle === undefined ? result : remote(result))
  })

  const call = (handle, method, args) =>
    new Promise((resolve, reject) => {
      const id = waiting.push({ resolve, reject }) - 1
      child.send({ id, handle, method, args: JSON.stringify(args) })
    })

  const remote = (fields) =>
    new Proxy(fields, {
      get(target, name) {
        if (name in target || name === 'then' || name === 'toJSON') return target[name]
        return (...args) => call(target.handle, name, args)
      },
    })

  const { scriptedLeague, startStack } = remote({ handle: 0 })

  async function close() {
    child.disconnect()
    await once(child, 'exit')
  }

  return { scriptedLeague, startStack, close }
}
