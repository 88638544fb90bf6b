const DEFAULT_PORT = 3000

/** In development the backend runs on the machine that serves the bundle. */
export const developmentUrl = (host) =>
  `http://${host}:${process.env.EXPO_PUBLIC_API_PORT || DEFAULT_PORT}`
