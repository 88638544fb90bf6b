/**
 * @typedef {object} PushGateway
 * @property {() => Promise<string | null>} register Resolves to this device's token, if it has one.
 * @property {(listener: (message: object) => void) => () => void} onMessage Returns an unsubscribe.
 */

/**
 * The app has no push vendor: this gateway has no token and never delivers a message.
 * @type {PushGateway}
 */
export const localPushGateway = {
  register: async () => null,
  onMessage: () => () => {},
}
