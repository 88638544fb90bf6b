/** A collection that holds only its latest entries, so that the cache cannot grow with use. */
export const NO_RECENT = { ids: [], byId: {} }

export function putRecent(recent, id, value, limit) {
  recent.byId[id] = value
  recent.ids = [id, ...recent.ids.filter((other) => other !== id)]
  for (const oldId of recent.ids.splice(limit)) delete recent.byId[oldId]
}
