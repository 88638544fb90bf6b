// The key and the JSON within JSON are redux-persist's, which version 1.0 saved with.
const KEY_PREFIX = 'persist:'
const VERSION = 1

const serialise = (byId) => JSON.stringify({ version: VERSION, entities: JSON.stringify(byId) })

function parse(text) {
  try {
    return { ...JSON.parse(JSON.parse(text).entities) }
  } catch {
    return null
  }
}

/**
 * The records under one storage key. A save reads them first and changes only its own, so it
 * overwrites neither what the launch could not read nor what another browser tab has saved.
 */
function createShelf(storage, key) {
  let saved = {}
  let lastSave = Promise.resolve()
  let savesUnderWay = 0

  async function read() {
    const text = await storage.getItem(key)
    const byId = text ? parse(text) : {}
    if (!byId) await storage.setItem(`${key}:damaged`, text)
    saved = byId ?? saved
  }

  async function write(changes) {
    await read()
    const text = serialise({ ...saved, ...changes })
    await storage.setItem(key, text)
    saved = parse(text)
  }

  return {
    /** Tries twice, and then leaves the records for the next save or launch to find. */
    load: () => Promise.allSettled([read().catch(read)]),

    /** `changes` has records by their ids, and `undefined` for each to remove. */
    save(changes) {
      savesUnderWay += 1
      lastSave = Promise.allSettled([lastSave])
        .then(() => write(changes))
        .finally(() => (savesUnderWay -= 1))
      return lastSave
    },

    /** What the storage was last seen to hold, or null while that is about to change. */
    settledRecords: () => (savesUnderWay > 0 ? null : Object.values(saved)),
  }
}

/** Gives `shelfOf(key)`. */
export function createShelves(storage) {
  const shelves = {}
  return (key) => (shelves[key] ??= createShelf(storage, KEY_PREFIX + key))
}
