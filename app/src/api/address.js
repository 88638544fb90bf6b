import Constants from 'expo-constants'

const DEFAULT_PORT = 3000

/** The backend's `{ url }`, or the `{ problem }` with this build's settings. */
export function findBackend() {
  const url = process.env.EXPO_PUBLIC_API_URL
  if (url) return __DEV__ || url.startsWith('https://') ? { url } : { problem: 'insecure' }

  // In development the backend runs on the machine that serves the bundle.
  const host = __DEV__ && Constants.expoConfig?.hostUri?.replace(/:\d+$/, '')
  if (!host) return { problem: 'missing' }
  return { url: `http://${host}:${process.env.EXPO_PUBLIC_API_PORT || DEFAULT_PORT}` }
}
