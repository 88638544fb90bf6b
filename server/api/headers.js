/** On every reply of the API, refusals too. Kept short, since they are paid for on every poll. */
export const PUBLIC_HEADERS = {
  'x-content-type-options': 'nosniff',
  'content-security-policy': "default-src 'none'",
  // The data is public, so any origin may read it.
  'access-control-allow-origin': '*',
  'access-control-expose-headers': 'date',
}
