// The real server and a scripted league, run for Jest in a process of their own: both are ES
// modules for Node, which the phone presets cannot load. `backend.js` is the other end.
import { startStack } from '../../server/testing/stack.js'
import { scriptedLeague } from '../../stand-in/index.js'

const objects = [{ scriptedLeague, startStack }]

const isPlain = (value) => ['string', 'number', 'boolean'].includes(typeof value)
const revive = (key, value) => (value?.handle === undefined ? value : objects[value.handle])

/** An object crosses as its handle and its plain fields. */
function describe(value) {
  if (typeof value !== 'object' || value === null) return value
  const fields = Object.entries(value).filter(([, field]) => isPlain(field))
  return { ...Object.fromEntries(fields), handle: objects.push(value) - 1 }
}

process.on('message', async ({ id, handle, method, args }) => {
  try {
    const result = await objects[handle][method](...JSON.parse(args, revive))
    process.send({ id, result: describe(result) })
  } catch (error) {
    process.send({ id, error: error.stack })
  }
})

process.on('disconnect', () => process.exit())
