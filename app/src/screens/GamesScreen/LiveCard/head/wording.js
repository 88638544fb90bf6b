import { hasStarted, PREDICTION_WINDOW_SECONDS } from '@hockey/rules'
import { t } from '../../../../i18n'
import { abbrevOf, dotted, gameStatus, periodName, spoken } from '../../../../i18n/phrases'
import { warningInBrief } from '../../../../i18n/warnings'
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

/** The weighted shots, in the order of the teams on the card. */
export const meterBasis = ({ awayWeighted: away, homeWeighted: home }) =>
  t('card.meter.basis', { away, home, minutes: PREDICTION_WINDOW_SECONDS / 60 })

export function whyNoMeter({ state, periodType }) {
  if (state !== 'live') return t(`card.meter.${state}`)
  return t(periodType === 'SO' ? 'card.meter.shootout' : 'card.meter.tooFewShots')
}

export function whyNoChips(game, warning) {
  if (warning) return t('card.noChips.waiting')
  return t(game.state === 'final' ? 'card.noChips.final' : 'card.noChips.yet')
}

/** "Larkin from Seider, Kane · PP", or nothing until a play names the scorer. */
export function goalCredit({ name, assists, strength }) {
  if (name === null) return null
  const helpers = spoken(...assists.map((player) => player.name))
  return dotted(
    helpers ? t('card.goal.assisted', { name, assists: helpers }) : name,
    strength !== 'ev' && t(`card.goal.${strength}`),
  )
}

/** "Last goal: Matthews from Marner · 3rd 4:10". */
export function lastGoalInBrief(game, warning) {
  const goal = game.lastGoal
  if (!goal) return !warning && game.homeScore + game.awayScore === 0 && t('card.goal.none')
  const credit = goalCredit(goal) ?? abbrevOf(game, goal.teamId)
  const time = goal.period !== null && `${periodName(goal)} ${formatCountdown(goal.periodSeconds)}`
  return dotted(t('card.goal.last', { credit }), time)
}

/** The whole head as one sentence, for a screen reader. */
export function describeGame(game, { teams, warning, hasGoal }) {
  const nameOf = (teamId) => teams[teamId]?.name ?? abbrevOf(game, teamId)
  const shots = (count) => t('tally.shots', { count })
  const side = (teamId, score, sog) =>
    sog === null
      ? t('card.spoken.teamScore', { team: nameOf(teamId), score })
      : t('card.spoken.teamScoreAndShots', { team: nameOf(teamId), score, shots: shots(sog) })
  const { teamId: favouriteId, confidence } = game.prediction
  const goal = hasGoal && game.lastGoal

  return spoken(
    hasStarted(game)
      ? spoken(
          side(game.awayId, game.awayScore, game.awaySog),
          side(game.homeId, game.homeScore, game.homeSog),
        )
      : t('card.spoken.matchup', { away: nameOf(game.awayId), home: nameOf(game.homeId) }),
    game.state === 'postponed' ? t('clock.postponedInFull') : gameStatus(game),
    warning && warningInBrief(warning),
    occasion(game),
    game.ppTeamId &&
      spoken(t('card.spoken.powerPlay', { team: nameOf(game.ppTeamId) }), powerPlayDetail(game)),
    game.emptyNetTeamId && t('card.spoken.emptyNet', { team: nameOf(game.emptyNetTeamId) }),
    goal && spoken(t('card.spoken.lastGoal', { team: nameOf(goal.teamId) }), goalCredit(goal)),
    !warning &&
      hasMeter(game) &&
      t('card.spoken.prediction', {
        team: favouriteId ? nameOf(favouriteId) : t('card.meter.even'),
        confidence: t(`card.meter.${confidence}`),
      }),
    ...(warning ? [] : game.hottest).map(({ name, heat, sog }) =>
      t('card.spoken.hotPlayer', { name, heat: t(`heat.${heat}`), shots: shots(sog) }),
    ),
  )
}
