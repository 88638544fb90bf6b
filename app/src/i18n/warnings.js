// A game's warning (`selectGameWarning`) in words.
import { formatMoment } from '../time'
import { t } from '.'

const MOST_GAMES_NAMED = 2

const ageOf = (minutes) =>
  minutes < 60
    ? t('warning.minutes', { count: minutes })
    : t('warning.hours', { count: Math.floor(minutes / 60) })

/** "Stale · 3 min" or "Shots behind". */
export const warningInBrief = ({ kind, since, minutes }) =>
  t(`warning.${kind}.brief`, { age: ageOf(minutes), time: formatMoment(since) })

/** A whole sentence. */
export const warningInFull = ({ kind, since }) =>
  t(`warning.${kind}.full`, { time: formatMoment(since) })

/** For `[{ game, warning }]`: a sentence for each kind, naming its games and the oldest's time. */
export function warningsAboutGames(doubts) {
  const kinds = new Set(doubts.map(({ warning }) => warning.kind))
  const sentenceFor = (kind) => {
    const alike = doubts.filter(({ warning }) => warning.kind === kind)
    const [since] = alike.map(({ warning }) => warning.since).sort()
    const games =
      alike.length > MOST_GAMES_NAMED
        ? t('warning.games', { count: alike.length })
        : alike.map(({ game }) => t('matchup.teams', { replace: game })).join(', ')
    return t('warning.about', { games, warning: warningInFull({ kind, since }) })
  }
  return [...kinds].map(sentenceFor).join(' ')
}
