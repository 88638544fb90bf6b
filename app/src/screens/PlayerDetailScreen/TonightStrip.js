import { isInProgress } from '@hockey/rules'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { HatMark, HeatFrame, HeatLabel } from '../../components'
import { t } from '../../i18n'
import {
  dotted,
  gameInBrief,
  gameStatus,
  goalieTally,
  savePercentageOrDash,
  sideOf,
  skaterTally,
  versus,
} from '../../i18n/phrases'
import { colors, radius, spacing, tabular } from '../../theme'
import { shownHeat } from './heatArithmetic'

function HeatSum({ line }) {
  const { score, bonus } = shownHeat(line)
  return (
    <Text variant="bodyMedium" style={styles.detail}>
      {t('tonight.heat', { score, bonus, sog: line.sog })}
    </Text>
  )
}

function NextLevel({ line }) {
  const { next } = shownHeat(line)
  if (!next) return null
  return (
    <Text variant="bodySmall" style={styles.detail}>
      {t('tonight.next', { count: next.shots, level: t(`heat.${next.level}`) })}
    </Text>
  )
}

function Tier({ line: { tier, svPct } }) {
  if (!tier) return null
  return (
    <Text variant="labelLarge" style={[tabular, { color: colors[`${tier}Tier`] }]}>
      {dotted(savePercentageOrDash(svPct), t(`tier.${tier}`))}
    </Text>
  )
}

export function TonightStrip({ game, line, isGoalie }) {
  return (
    <HeatFrame heat={line.heat} style={styles.strip} testID="tonight" accessible>
      <View style={styles.row}>
        <Text variant="titleMedium">
          {t('tonight.title', { matchup: versus(sideOf(game, line.teamId)) })}
        </Text>
        {isGoalie ? <Tier line={line} /> : <HeatLabel heat={line.heat} size={14} />}
      </View>
      <View style={styles.row}>
        <Text variant="bodyLarge" style={tabular}>
          {isGoalie ? goalieTally(line) : skaterTally(line)}
        </Text>
        {!isGoalie && <HatMark line={line} />}
      </View>
      {!isGoalie && <HeatSum line={line} />}
      <View style={styles.row}>
        <Text variant="bodySmall" style={styles.detail}>
          {dotted(gameInBrief(game), gameStatus(game))}
        </Text>
        {!isGoalie && isInProgress(game) && <NextLevel line={line} />}
      </View>
    </HeatFrame>
  )
}

const styles = StyleSheet.create({
  strip: {
    gap: spacing.xs,
    padding: spacing.m,
    borderRadius: radius.card,
    backgroundColor: colors.cardBackground,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.m,
  },
  detail: { ...tabular, color: colors.textOnHeat },
})
