// Wording that depends on a game or a player, shared by every screen.
import { formatSavePercentage, hasStarted, REGULATION_PERIODS } from '@hockey/rules'
import { formatDay, formatLocalDay, formatStart } from '../time'
import { t } from '.'

/** "2nd", "OT", "3OT" or "SO". */
export function periodName({ period, periodType }) {
  if (periodType === 'SO') return t('clock.shootout')
  const overtime = period - REGULATION_PERIODS
  if (overtime <= 0) return t(`clock.period${Math.max(period, 1)}`)
  return overtime === 1 ? t('clock.overtime') : t('clock.laterOvertime', { number: overtime })
}

/** "8:02", as a TV shows the league's "08:02". */
export const clockFace = ({ clock }) => clock?.replace(/^0(?=\d)/, '')

/** "8:02 · 2nd". */
export const clockAndPeriod = (game) =>
  t('clock.running', { clock: clockFace(game), period: periodName(game) })

/** "12:24 · 3rd", "1st INT", "SO", "Final/OT", "7:30 PM", "TBD" or "PPD". */
export function gameStatus(game) {
  const period = periodName(game)
  switch (game.state) {
    case 'live':
      return game.periodType === 'SO' ? period : clockAndPeriod(game)
    case 'intermission':
      return t('clock.intermission', { period })
    case 'final':
      return game.period > REGULATION_PERIODS ? t('clock.finalAfter', { period }) : t('clock.final')
    case 'postponed':
      return t('clock.postponed')
    default:
      return game.isStartTimeTbd ? t('clock.undecided') : formatStart(game.startTime, game.date)
  }
}

/** "Nov 5", in the phone's zone as its start time is, which may not be the league's day. */
export const gameDay = (game) =>
  game.isStartTimeTbd ? formatDay(game.date) : formatLocalDay(game.startTime)

/** A slot as it is spoken: "RW2" is "right wing line 2". */
export function slotInWords(slot) {
  const [, code, number] = slot.match(/^(\D*)(\d*)/)
  const position = t(`position.${code}`, code)
  if (!number) return position
  if (code === 'G') return t(`slot.${slot}`, position)
  return t(code === 'D' ? 'slot.pair' : 'slot.line', { position, number })
}

/** One sentence, as a screen reader hears it, from the parts that apply. */
export const spoken = (...parts) => parts.filter(Boolean).join(', ')

/** A paragraph, from the sentences that apply. */
export const sentences = (...parts) => parts.filter(Boolean).join(' ')

/** Short facts on one line, from the parts that apply. */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ')

/** "#88 · RW · Toronto Maple Leafs". */
export const playerInBrief = ({ number, position }, team) =>
  dotted(number !== null && t('player.number', { number }), position, team?.name)

/** "vs BOS" or "@ BOS". */
export const versus = ({ isHome, opponentAbbrev }) =>
  t(isHome ? 'matchup.home' : 'matchup.away', { opponent: opponentAbbrev })

export const abbrevOf = (game, teamId) =>
  teamId === game.homeId ? game.homeAbbrev : game.awayAbbrev

/** A game as one of its teams sees it. */
export function sideOf(game, teamId) {
  const isHome = game.homeId === teamId
  return { isHome, opponentAbbrev: isHome ? game.awayAbbrev : game.homeAbbrev }
}

/** The score as one of its teams sees it: "up 2–0", "tied 1–1" or "lost 3–4". */
export function scoreFor({ state, homeId, homeScore, awayScore }, teamId) {
  const [own, other] = teamId === homeId ? [homeScore, awayScore] : [awayScore, homeScore]
  if (own === other) return t('tonight.score.tied', { own, other })
  const [ahead, behind] = state === 'final' ? ['won', 'lost'] : ['up', 'down']
  return t(`tonight.score.${own > other ? ahead : behind}`, { own, other })
}

/** "BOS 2 – 3 TOR", or "BOS @ TOR" before the game. */
export const gameInBrief = (game) =>
  t(hasStarted(game) ? 'matchup.score' : 'matchup.teams', { replace: game })

/** What Settings calls a saved picture: its game, or "My players · Feb 10". */
export const pictureName = ({ game, myPlayersDate }) =>
  game ? gameInBrief(game) : dotted(t('mine.title'), formatDay(myPlayersDate))

/** "6 shots, 2 goals, 1 assist", leaving out goals and assists that he does not have. */
export const skaterTally = ({ sog, goals, assists }) =>
  spoken(
    t('tally.shots', { count: sog }),
    goals > 0 && t('tally.goals', { count: goals }),
    assists > 0 && t('tally.assists', { count: assists }),
  )

/** His attempts are news once they exceed his shots by this many. */
export const TELLING_MISSES = 3

export const hasTellingAttempts = ({ attempts, sog }) => attempts - sog >= TELLING_MISSES

/** "28 saves on 31 shots". */
export const savesOnShots = ({ saves, shotsAgainst }) =>
  t('tally.saves', { count: saves, shots: t('tally.shots', { count: shotsAgainst }) })

/** "28 saves on 31 shots, 3 goals against". */
export const goalieTally = (line) =>
  spoken(savesOnShots(line), t('tally.goalsAgainst', { count: line.goalsAgainst }))

export const savePercentageOrDash = (svPct) =>
  svPct === null ? t('unknown.savePercentage') : formatSavePercentage(svPct)

/** "2023-24", from the season's id. */
export const seasonYears = ({ id }) => `${id.slice(0, 4)}-${id.slice(6)}`
