import Constants from 'expo-constants'
import { NativeModules } from 'react-native'
import { developmentUrl } from './developmentUrl'

/** Expo Go's manifest names the bundle's server. A development build has only the bundle's URL. */
function bundleHost() {
  const scriptUrl = NativeModules.SourceCode?.getConstants().scriptURL
  const server = Constants.expoConfig?.hostUri ?? scriptUrl?.match(/^https?:\/\/([^/]+)/)?.[1]
  return server?.replace(/:\d+$/, '')
}

/** The backend's `{ url }`, or the `{ problem }` with this build's settings. */
export function findBackend() {
  const url = process.env.EXPO_PUBLIC_API_URL
  if (url) return __DEV__ || url.startsWith('https://') ? { url } : { problem: 'insecure' }

  const host = __DEV__ && bundleHost()
  return host ? { url: developmentUrl(host) } : { problem: 'missing' }
}
