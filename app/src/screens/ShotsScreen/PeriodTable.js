import { StyleSheet, Text, View } from 'react-native'
import { Section, TeamBadge } from '../../components'
import { t } from '../../i18n'
import { abbrevOf, periodName, spoken } from '../../i18n/phrases'
import { colors, tabular } from '../../theme'
import { periodsOf, teamShots } from './figures'

// A playoff game can need eight columns on a narrow phone.
const MAX_SCALE = 1.15

const nameOf = (period) => periodName({ period })

function Cell({ style, children }) {
  return (
    <Text maxFontSizeMultiplier={MAX_SCALE} style={[styles.cell, style]}>
      {children ?? t('unknown.figure')}
    </Text>
  )
}

function TeamRow({ abbrev, byPeriod, sog, attempts }) {
  const label = spoken(
    abbrev,
    t('tally.shots', { count: sog }),
    ...byPeriod.map(
      (count, index) => count !== null && t('shots.inPeriod', { count, period: nameOf(index + 1) }),
    ),
    attempts !== null && t('tally.attempts', { count: attempts }),
  )
  return (
    <View accessible role="group" aria-label={label} style={styles.row}>
      <TeamBadge abbrev={abbrev} size="medium" style={styles.team} />
      {byPeriod.map((count, index) => (
        <Cell key={index}>{count}</Cell>
      ))}
      <Cell style={styles.total}>{sog}</Cell>
      <Cell style={styles.attempts}>{attempts}</Cell>
    </View>
  )
}

export function PeriodTable({ game, card }) {
  return (
    <Section title={t('shots.byPeriod')} testID="shots-by-period">
      <View aria-hidden style={styles.row}>
        <View style={styles.team} />
        {periodsOf(game, card).map((period) => (
          <Cell key={period} style={styles.heading}>
            {nameOf(period)}
          </Cell>
        ))}
        <Cell style={styles.heading}>{t('figure.sog')}</Cell>
        <Cell style={[styles.attempts, styles.heading]}>{t('shots.attempts')}</Cell>
      </View>
      {[game.awayId, game.homeId].map((teamId) => (
        <TeamRow key={teamId} abbrev={abbrevOf(game, teamId)} {...teamShots(game, card, teamId)} />
      ))}
    </Section>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  team: { width: 48 },
  cell: { ...tabular, flex: 1, fontSize: 16, textAlign: 'center', color: colors.text },
  heading: { fontSize: 11, color: colors.mutedText },
  total: { fontWeight: '700' },
  attempts: { minWidth: 56, color: colors.mutedText },
})
