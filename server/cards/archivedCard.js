import { hasStarted } from '#rules'

import { composeCard } from './card.js'

/**
 * The card of a game off the slate. Its revision is at least the time when it was read, and the
 * one that it had on the slate.
 */
export function composeArchivedCard(listing, { season, archive, revisions }) {
  const stored = season.ledger.games.has(listing.id) ? archive.storedGame(listing.id) : undefined
  const header = stored ? { ...stored.record.header, state: 'final' } : listing
  const readAt = stored?.readAt ?? season.listings.readAt(listing.date)
  const source = {
    header: { ...header, series: listing.series },
    record: stored?.record,
    confirmedAt: readAt,
    arePlaysDelayed: hasStarted(header) && !stored,
  }
  const card = composeCard(source, { season, lineups: archive.lineups })
  const lineupUpdatedAt = card.lineup[0]?.updatedAt ?? null
  const least = Math.max(readAt, revisions.floors.get(listing.id) ?? revisions.first)
  const revision = revisions.ofArchived(listing.id, card.rows, least)
  return { ...card, game: { ...card.game, lineupUpdatedAt, revision, rowsRevision: revision } }
}
