import { hasStarted, REGULATION_PERIODS } from '@hockey/rules'
import { StyleSheet, View } from 'react-native'
import { timelineSegments } from '../../../../components'
import { t } from '../../../../i18n'
import { colors, spacing } from '../../../../theme'
import { CardText } from '../CardText'
import { cardStyles, useCardLayout } from '../layout'
import { useGameFields } from '../useGameFields'
import { ROW_INSET } from './RowFrame'

function Periods({ game, width }) {
  return (
    <View style={[cardStyles.line, styles.periods, { width }]}>
      {timelineSegments(game, width).map((segment, index) => (
        <CardText key={index} style={[styles.heading, styles.period, { minWidth: segment.width }]}>
          {index < REGULATION_PERIODS ? index + 1 : t('clock.overtime')}
        </CardText>
      ))}
    </View>
  )
}

/** Hidden from screen readers, which hear each row in full. */
export function ColumnHeadings({ gameId }) {
  const layout = useCardLayout()
  const game = useGameFields(gameId, ['state', 'period', 'periodType', 'type'])
  const main = hasStarted(game) ? 'sog' : 'expected'
  const figure = (name) => (
    <CardText style={[styles.heading, styles.figure, { width: layout[`${name}Width`] }]}>
      {t(`figure.${name}`)}
    </CardText>
  )

  return (
    <View aria-hidden style={[cardStyles.line, styles.headings]}>
      <CardText style={[styles.heading, styles.player]}>{t('figure.player')}</CardText>
      {hasStarted(game) && !layout.isStacked && (
        <Periods game={game} width={layout.timelineWidth} />
      )}
      {figure(main)}
      {figure('sslg')}
    </View>
  )
}

const styles = StyleSheet.create({
  headings: { paddingHorizontal: ROW_INSET, paddingVertical: spacing.xs },
  heading: { fontSize: 10, fontWeight: '500', color: colors.mutedText },
  player: { flex: 1 },
  periods: { justifyContent: 'space-between' },
  period: { textAlign: 'center' },
  figure: { textAlign: 'right' },
})
