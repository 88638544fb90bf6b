import { z } from 'zod'

import { bySlateOrder } from '#rules'

import { composeArchivedCard } from '../cards/archivedCard.js'
import { composeForecast } from '../cards/forecast.js'
import { composePreview } from '../cards/preview.js'
import { addDays, datesBetween } from '../gameDay.js'
import { LINEUP_CREDIT } from '../sources/lineups/index.js'
import { typedDate } from '../typedDate.js'
import { found, notFound, notYet } from './answers.js'
import {
  ClockReply,
  DayReply,
  ForecastReply,
  GameReply,
  LineupReply,
  PreviewReply,
} from './schemas/games.js'
import { UNREAD_SCHEDULE, aboutGame, haveFaultsChanged } from './subjects.js'

const DAYS_AHEAD = 5

/** For a kind whose id is its `date` parameter, or else `today`. */
export const ON_A_DATE = {
  query: { date: z.preprocess((date) => date || undefined, typedDate.optional()) },
  idOf: ({ query }) => query.date ?? 'today',
}

function seasonDates({ span, today, nearby, lastScheduledDate }) {
  if (span === null) return nearby.dates
  const first = [span.start, nearby.dates[0]].sort()[0]
  return datesBetween(first, [lastScheduledDate, addDays(today, DAYS_AHEAD)].sort()[1])
}

function gamesOn(snapshot, date) {
  const { nearby, span, today, listings } = snapshot.season
  if (nearby.dates.includes(date)) {
    return nearby.days.get(date)?.flatMap(({ id }) => snapshot.cards.get(id)?.game ?? [])
  }
  const isBetweenSeasons = date > span?.lastDate && date < today
  const listed = listings.on(date) ?? (isBetweenSeasons ? [] : undefined)
  return listed?.map((listing) => composeArchivedCard(listing, snapshot).game)
}

function buildDay(snapshot, asked) {
  const { season, status, leaders } = snapshot
  const { today } = season
  const date = asked === 'today' ? today : asked
  const games = gamesOn(snapshot, date)
  if (!games) {
    if (!seasonDates(season).includes(date)) return undefined
    const reason = status.failing.scores?.[date] ?? 'it has not been read yet'
    return notYet(`The league's schedule for ${date} is not known: ${reason}.`)
  }
  const nextGameDate = season.listings.nextGameDate(date)
  const leadersRevision = season.nearby.dates.includes(date) ? leaders.revision : null
  return found({ date, today, nextGameDate, leadersRevision, games: games.sort(bySlateOrder) })
}

/** `compose(card, season)` gives the body, unless the game is an old one whose plays are not held. */
const aboutRows = (compose) =>
  aboutGame((card, { cards, season }) => {
    const { game } = card
    if (!game.arePlaysDelayed || cards.has(game.id)) return found(compose(card, season))
    return game.type === 'preseason'
      ? notFound('A preseason game is kept only until the day after it.')
      : notYet('That game has not been read yet.')
  })

export const GAME_REPLIES = {
  day: {
    route: '/games',
    summary: "A day's games, or today's",
    schema: DayReply,
    ...ON_A_DATE,
    ids: ({ season }) => ['today', ...seasonDates(season)],
    build: buildDay,
    missing({ season }) {
      if (season.span === null) return UNREAD_SCHEDULE
      const dates = seasonDates(season)
      return notFound(`That date is outside ${dates[0]} to ${dates.at(-1)}.`)
    },
    outdatedBy: (change) =>
      (change.cards.length > 0 || haveFaultsChanged(change)) && [
        'today',
        ...change.after.season.nearby.dates,
      ],
  },

  game: {
    route: '/games/:id',
    summary: "A game's players, shots and goals",
    schema: GameReply,
    ...aboutRows(({ game, rows }) => ({ game, ...rows })),
  },

  forecast: {
    route: '/games/:id/forecast',
    summary: "Each skater's chance of ending a game with so many shots",
    schema: ForecastReply,
    ...aboutRows(composeForecast),
  },

  lineup: {
    route: '/games/:id/lineup',
    summary: "A game's lines, pairs and goalies",
    schema: LineupReply,
    ...aboutGame(({ lineup }) =>
      lineup.length === 0
        ? notFound('Lineup not yet released.')
        : found({ entries: lineup, credit: LINEUP_CREDIT }),
    ),
  },

  preview: {
    route: '/games/:id/preview',
    summary: "A game's goal streaks and goalies",
    schema: PreviewReply,
    ...aboutGame(({ header, lineup }, { season }) => found(composePreview(header, lineup, season))),
  },

  clock: {
    route: '/games/:id/clock',
    summary: "A game's running clock and nothing else, for measuring a delay",
    schema: ClockReply,
    ...aboutGame(({ clockReading = null }) => found({ reading: clockReading })),
  },
}
