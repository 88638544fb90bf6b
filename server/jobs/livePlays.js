import { playByPlay } from '../sources/league/index.js'
import { createChores } from './retryingReads.js'
import { PRIORITY } from './priorities.js'

/** Reads the plays of the slate's games, whenever a game's tracker asks for them. */
export function readLivePlays(context) {
  const { slate, publisher } = context
  const chores = createChores('plays', context, { isLive: true })

  return (now) => {
    chores.retain(slate.tracker)
    for (const tracker of slate.trackers()) {
      const reason = tracker.chase.due(now)
      if (reason === null) continue
      const gameId = tracker.header.id
      chores.attempt(gameId, {
        endpoint: playByPlay,
        args: { gameId, listing: tracker.header, earlier: tracker.record },
        // Asked when the turn is handed out, since a gentle retry can turn urgent while it waits.
        priority: () => PRIORITY[tracker.chase.due(Date.now()) ?? reason],
        onRead: (record, sentAt) =>
          publisher.changeGame(tracker, () => tracker.offerRecord(record, sentAt)),
        onFail: () => publisher.changeGame(tracker, () => tracker.noteFailedRead()),
      })
    }
  }
}
