import { hasStarted, PREDICTION_WINDOW_SECONDS } from '@hockey/rules'
import { t } from '../../../../i18n'
import { abbrevOf, gameStatus, spoken } from '../../../../i18n/phrases'
import { formatCountdown } from '../../../../time'

const WINS_TO_TAKE_SERIES = 4
const USUAL_POWER_PLAY = '5-on-4'

export const hasMeter = (game) =>
  game.state === 'live' && game.periodType !== 'SO' && game.prediction.confidence !== 'none'

function seriesStanding(most, fewest) {
  if (most === 0) return 'opener'
  if (most === fewest) return 'tied'
  return most === WINS_TO_TAKE_SERIES ? 'won' : 'leads'
}

/** "Preseason", "Round 2 · Game 4 · TOR leads 2–1", or null for a regular game. */
export function occasion(game) {
  if (game.type === 'preseason') return t('card.preseason')
  if (!game.series) return null
  const { homeWins, awayWins, round, gameNumber } = game.series
  const [most, fewest] = [Math.max(homeWins, awayWins), Math.min(homeWins, awayWins)]
  const team = homeWins > awayWins ? game.homeAbbrev : game.awayAbbrev
  return t(`card.series.${seriesStanding(most, fewest)}`, { round, gameNumber, team, most, fewest })
}

/** What follows "PP": "1:12", or "5-on-3 0:41" when the strength is not the usual one. */
export function powerPlayDetail({ ppStrength, ppSecondsLeft }) {
  const strength = ppStrength !== USUAL_POWER_PLAY && ppStrength
  const timeLeft = ppSecondsLeft !== null && formatCountdown(ppSecondsLeft)
  return [strength, timeLeft].filter(Boolean).join(' ')
}

export function meterBasis({ homeWeighted, awayWeighted }) {
  return t('card.meter.basis', {
    most: Math.max(homeWeighted, awayWeighted),
    fewest: Math.min(homeWeighted, awayWeighted),
    minutes: PREDICTION_WINDOW_SECONDS / 60,
  })
}

export const staleness = (minutes) =>
  minutes < 60
    ? t('card.stale.minutes', { count: minutes })
    : t('card.stale.hours', { count: Math.floor(minutes / 60) })

/** The whole head as one sentence, for a screen reader. */
export function describeGame(game, { teams, staleMinutes }) {
  const nameOf = (teamId) => teams[teamId]?.name ?? abbrevOf(game, teamId)
  const shots = (count) => t('tally.shots', { count })
  const side = (teamId, score, sog) =>
    sog === null
      ? t('card.spoken.teamScore', { team: nameOf(teamId), score })
      : t('card.spoken.teamScoreAndShots', { team: nameOf(teamId), score, shots: shots(sog) })
  const { teamId: favouriteId, confidence } = game.prediction

  return spoken(
    hasStarted(game)
      ? spoken(
          side(game.awayId, game.awayScore, game.awaySog),
          side(game.homeId, game.homeScore, game.homeSog),
        )
      : t('card.spoken.matchup', { away: nameOf(game.awayId), home: nameOf(game.homeId) }),
    game.state === 'postponed' ? t('clock.postponedInFull') : gameStatus(game),
    staleMinutes !== null && staleness(staleMinutes),
    occasion(game),
    game.ppTeamId &&
      spoken(t('card.spoken.powerPlay', { team: nameOf(game.ppTeamId) }), powerPlayDetail(game)),
    game.emptyNetTeamId && t('card.spoken.emptyNet', { team: nameOf(game.emptyNetTeamId) }),
    hasMeter(game) &&
      t('card.spoken.prediction', {
        team: favouriteId ? nameOf(favouriteId) : t('card.meter.even'),
        confidence: t(`card.meter.${confidence}`),
      }),
    ...game.hottest.map(({ name, heat, sog }) =>
      t('card.spoken.hotPlayer', { name, heat: t(`heat.${heat}`), shots: shots(sog) }),
    ),
  )
}
