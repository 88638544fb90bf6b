/** A browser is sent to its phone's store, and any other to whichever store has the app. */
export function storePageOf({ ios, android }) {
  if (/Android/.test(navigator.userAgent)) return android ?? null
  if (/iPhone|iPad/.test(navigator.userAgent)) return ios ?? null
  return ios ?? android ?? null
}

/** The server that names a new version serves it too. */
export const reloadApp = () => window.location.reload()
