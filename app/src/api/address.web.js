const DEFAULT_PORT = 3000

/** The web app talks to the origin that served it, unless that is Expo's development server. */
export function findBackend() {
  const { origin, hostname } = window.location
  if (!__DEV__) return { url: origin }
  return { url: `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT || DEFAULT_PORT}` }
}
