import { t } from '../../../i18n'
import { goalieTally, skaterTally } from '../../../i18n/phrases'
import { colors } from '../../../theme'
import { formatCountdown } from '../../../time'

const attemptsOf = ({ attempts }) => attempts > 0 && t('tally.attempts', { count: attempts })
const iceTimeOf = ({ toiSeconds }) =>
  toiSeconds > 0 && t('chart.iceTime', { time: formatCountdown(toiSeconds) })

// What a chart counts: `bar` and `pucks` name fields of a log entry, and `bar` a season total too.

export const SKATER_MEASURE = {
  name: 'skater',
  bar: 'sog',
  pucks: 'goals',
  puckColor: colors.goalMark,
  tally: skaterTally,
  extras: (entry) => [attemptsOf(entry), iceTimeOf(entry)],
  feedsHeat: true,
}

export const GOALIE_MEASURE = {
  name: 'goalie',
  bar: 'saves',
  pucks: 'goalsAgainst',
  puckColor: colors.goalAgainstMark,
  tally: goalieTally,
  extras: (entry) => [iceTimeOf(entry)],
  feedsHeat: false,
}
