import { bySlateOrder, hasStarted } from '#rules'

import { composeCard } from '../cards/card.js'
import { composePreview } from '../cards/preview.js'
import { addDays, datesBetween } from '../gameDay.js'
import { LINEUP_CREDIT } from '../sources/lineups/index.js'
import { found, notFound, notYet } from './answers.js'

/** The replies about days and games. */
export function gameEntries({ slate, season, board, store, lineups, faults }) {
  const { view } = season

  /** A game off the slate changes only when it is read again, so that time is its revision. */
  function archivedCard(listing) {
    const stored = view().ledger.games.has(listing.id) ? store.game(listing.id) : undefined
    const header = stored ? { ...stored.record.header, state: 'final' } : listing
    const revision = stored?.readAt ?? season.calendar.day(listing.date).readAt
    const source = {
      header: { ...header, series: listing.series },
      record: stored?.record,
      confirmedAt: revision,
      arePlaysDelayed: hasStarted(header) && !stored,
    }
    const card = composeCard(source, { view: view(), lineups })
    const lineupUpdatedAt = card.lineup[0]?.updatedAt ?? null
    return { ...card, game: { ...card.game, lineupUpdatedAt, revision, rowsRevision: revision } }
  }

  function seasonDates() {
    const { span, today } = view()
    if (span === null) return slate.dates()
    const first = [span.start, slate.dates()[0]].sort()[0]
    return datesBetween(first, [season.calendar.currentSpan().end, addDays(today, 5)].sort()[1])
  }

  function gamesOn(date) {
    if (slate.dates().includes(date)) {
      return slate.day(date) && slate.headersOn(date).map(({ id }) => board.card(id).game)
    }
    const isBetweenSeasons = date > view().span?.lastDate && date < slate.today()
    const listings = view().listings.on(date) ?? (isBetweenSeasons ? [] : undefined)
    return listings?.map((listing) => archivedCard(listing).game)
  }

  function day(asked) {
    const today = slate.today()
    const date = asked === 'today' ? today : asked
    const games = gamesOn(date)
    if (!games) {
      if (!seasonDates().includes(date)) return undefined
      const reason = faults.of('scores').reasonFor(date) ?? 'it has not been read yet'
      return notYet(`The league's schedule for ${date} is not known: ${reason}.`)
    }
    const nextGameDate = view().listings.nextGameDate(date)
    const leadersRevision = slate.dates().includes(date) ? board.leaders().revision : null
    return found({ date, today, nextGameDate, leadersRevision, games: games.sort(bySlateOrder) })
  }

  const aboutGame = (answer) => ({
    ids: () => [...view().listings.byId.keys()],
    build(gameId) {
      const listing = slate.tracker(gameId)?.header ?? view().listings.byId.get(gameId)
      return listing && answer(board.card(gameId) ?? archivedCard(listing), listing)
    },
    missing: () =>
      view().unread === null
        ? notYet("The season's schedule has not been read yet.")
        : notFound('No game of this season has that id.'),
  })

  return {
    day: {
      ids: () => ['today', ...seasonDates()],
      build: day,
      missing: () =>
        view().span === null
          ? notYet("The season's schedule has not been read yet.")
          : notFound(`That date is outside ${seasonDates()[0]} to ${seasonDates().at(-1)}.`),
    },

    game: aboutGame(({ game, rows }) => {
      if (!game.arePlaysDelayed || slate.tracker(game.id)) return found({ game, ...rows })
      return game.type === 'preseason'
        ? notFound('A preseason game is kept only until the day after it.')
        : notYet('That game has not been read yet.')
    }),

    lineup: aboutGame(({ lineup }) =>
      lineup.length === 0
        ? notFound('Lineup not yet released.')
        : found({ entries: lineup, credit: LINEUP_CREDIT }),
    ),

    preview: aboutGame(({ lineup }, header) => found(composePreview(header, lineup, view()))),

    leaders: () =>
      slate.day(slate.today())
        ? found(board.leaders())
        : notYet("The league's scores have not been read yet."),
  }
}
