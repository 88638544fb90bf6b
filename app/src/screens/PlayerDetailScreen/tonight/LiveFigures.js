import { isInProgress } from '@hockey/rules'
import { StyleSheet, Text, View } from 'react-native'
import { HatMark, ShotTimeline } from '../../../components'
import { t } from '../../../i18n'
import { dotted, spoken } from '../../../i18n/phrases'
import { colors, heatColors, spacing, tabular } from '../../../theme'
import { shownHeat } from '../heatArithmetic'
import { useInnerWidth } from '../useInnerWidth'

const DIGIT_WIDTH = 38
const TIMELINE_ZOOM = 1.3

/** A large count, and beside it the rest of its sentence and `children`. */
function Count({ count, color = colors.text, parts, mark, children }) {
  return (
    <View accessible role="group" aria-label={`${count} ${spoken(...parts)}`} style={styles.tally}>
      <Text testID="tonight-count" allowFontScaling={false} style={[styles.count, { color }]}>
        {count}
      </Text>
      <View style={styles.beside}>
        <View style={styles.words}>
          <Text style={styles.parts}>{dotted(...parts)}</Text>
          {mark}
        </View>
        {children}
      </View>
    </View>
  )
}

function HeatSum({ line, canRise }) {
  const { score, bonus, next } = shownHeat(line)
  return (
    <View style={styles.sum}>
      <Text style={styles.detail}>{t('tonight.heat', { score, bonus, sog: line.sog })}</Text>
      {canRise && next && (
        <Text style={styles.detail}>
          {t('tonight.next', { count: next.shots, level: t(`heat.${next.level}`) })}
        </Text>
      )}
    </View>
  )
}

export function SkaterFigures({ game, line, isInDoubt }) {
  const { sog, goals, assists, attempts, heat, status } = line
  const width = useInnerWidth() - String(sog).length * DIGIT_WIDTH - spacing.m
  const canRise = isInProgress(game) && game.periodType !== 'SO' && status !== 'ejected'
  const parts = [
    t('tonight.shots', { count: sog }),
    goals > 0 && t('tally.goals', { count: goals }),
    assists > 0 && t('tally.assists', { count: assists }),
    attempts > 0 && t('tally.attempts', { count: attempts }),
  ]

  return (
    <>
      <Count
        count={sog}
        color={heatColors[heat]?.color}
        parts={parts}
        mark={<HatMark line={line} />}
      >
        <ShotTimeline
          testID="tonight-timeline"
          line={line}
          game={game}
          width={width}
          zoom={TIMELINE_ZOOM}
        />
      </Count>
      <HeatSum line={line} canRise={canRise && !isInDoubt} />
    </>
  )
}

export function GoalieFigures({ line: { saves, shotsAgainst, goalsAgainst } }) {
  const parts = [
    t('tonight.saves', { count: saves, shots: t('tally.shots', { count: shotsAgainst }) }),
    t('tally.goalsAgainst', { count: goalsAgainst }),
  ]
  return <Count count={saves} parts={parts} />
}

const styles = StyleSheet.create({
  tally: { flexDirection: 'row', alignItems: 'center', gap: spacing.m },
  count: { ...tabular, fontSize: 52, lineHeight: 56, fontWeight: '700' },
  beside: { flex: 1, gap: 2 },
  words: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  parts: { ...tabular, flexShrink: 1, fontSize: 15, fontWeight: '500', color: colors.text },
  sum: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.s,
  },
  detail: { ...tabular, fontSize: 12, lineHeight: 16, color: colors.textOnHeat },
})
