import { goalieTally, skaterTally } from '../../../i18n/phrases'
import { colors } from '../../../theme'

// What a chart counts: `bar` and `pucks` name fields of a log entry, and `bar` a season total too.

export const SKATER_MEASURE = {
  name: 'skater',
  bar: 'sog',
  pucks: 'goals',
  puckColor: colors.goalMark,
  tally: skaterTally,
  feedsHeat: true,
}

export const GOALIE_MEASURE = {
  name: 'goalie',
  bar: 'saves',
  pucks: 'goalsAgainst',
  puckColor: colors.goalAgainstMark,
  tally: goalieTally,
  feedsHeat: false,
}
