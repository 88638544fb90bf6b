/** No page of the source can be read just now, so asking for the next team's is pointless. */
export class SourceDownError extends Error {}

/** The source told us to go away, perhaps saying for how long. */
export class BlockedError extends SourceDownError {
  constructor(message, retryAfterMs = 0) {
    super(message)
    this.retryAfterMs = retryAfterMs
  }
}
