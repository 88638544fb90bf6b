/** A view of `store` that holds its state still from `pause()` until the returned call. */
export function createPausableStore(store) {
  const listeners = new Set()
  let heldState = null

  return {
    dispatch: store.dispatch,
    getState: () => heldState ?? store.getState(),

    subscribe(listener) {
      listeners.add(listener)
      const unsubscribe = store.subscribe(() => heldState === null && listener())
      return () => {
        listeners.delete(listener)
        unsubscribe()
      }
    },

    pause() {
      heldState = store.getState()
      return () => {
        heldState = null
        listeners.forEach((listener) => listener())
      }
    },
  }
}
