import { developmentUrl } from './developmentUrl'

/** The web app talks to the origin that served it, unless that is Expo's development server. */
export function findBackend() {
  const { origin, hostname } = window.location
  return { url: __DEV__ ? developmentUrl(hostname) : origin }
}
