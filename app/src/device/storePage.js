import { Platform } from 'react-native'

/** This device's page among the server's `storeUrls`, or null when it has none. */
export const storePageOf = (storeUrls) => storeUrls[Platform.OS] ?? null

/** An installed app cannot fetch its own new version. */
export const reloadApp = undefined
