import { isPlaying } from '@hockey/rules'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { shallowEqual, useSelector } from 'react-redux'
import {
  Icon,
  PlayerLink,
  TargetPips,
  TeamBadge,
  useIsNarrow,
  WarningMark,
} from '../../../components'
import { t } from '../../../i18n'
import { myPlayerInWords, situationOf, verdictOf } from '../../../i18n/myPlayers'
import { abbrevOf } from '../../../i18n/phrases'
import { selectLineWarning } from '../../../redux'
import { colors, spacing } from '../../../theme'
import { CardText, useCardLayout } from '../LiveCard'

function Progress({ line: { sog }, target }) {
  const { scale, isStacked } = useCardLayout()
  const isTight = useIsNarrow() && !isStacked
  return (
    <View style={isTight ? styles.tightProgress : styles.progress}>
      {target !== null && <TargetPips target={target} sog={sog} size={isTight ? 6 : 10} />}
      <CardText style={[styles.count, { minWidth: 38 * scale }]}>
        {sog ?? t('unknown.figure')}
        {target !== null && <CardText style={styles.target}>/{target}</CardText>}
      </CardText>
    </View>
  )
}

function Verdict({ row, warning }) {
  const { scale } = useCardLayout()
  const { chance, words } = verdictOf(row, warning)
  const isReached = row.outcome === 'reached'
  return (
    <View style={[styles.verdict, { minWidth: 60 * scale }]}>
      {isReached && <Icon name="check-bold" size={18} color={colors.targetReached} />}
      {row.outcome === 'missed' && <Icon name="close" size={18} color={colors.mutedText} />}
      {chance && <CardText style={styles.chance}>{chance}</CardText>}
      <CardText style={isReached ? styles.reached : styles.muted}>{words}</CardText>
    </View>
  )
}

export const MyPlayerRow = memo(function MyPlayerRow(row) {
  const { playerId, shortName, game, line, target } = row
  const { isStacked } = useCardLayout()
  const warning = useSelector((state) => selectLineWarning(state, playerId, line), shallowEqual)

  return (
    <PlayerLink
      testID={`mine-${playerId}`}
      playerId={playerId}
      label={myPlayerInWords(row, warning)}
      style={[styles.row, isStacked && styles.stackedRow]}
    >
      <View style={isStacked && isPlaying(row) ? styles.stackedNames : styles.names}>
        <View style={styles.nameLine}>
          <CardText style={[styles.name, !isPlaying(row) && styles.muted]}>{shortName}</CardText>
          <TeamBadge abbrev={abbrevOf(game, line.teamId)} size="small" />
        </View>
        {warning ? (
          <WarningMark warning={warning} />
        ) : (
          <CardText style={styles.muted}>{situationOf(row)}</CardText>
        )}
      </View>
      {isPlaying(row) && <Progress line={line} target={target} />}
      <Verdict row={row} warning={warning} />
    </PlayerLink>
  )
})

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.s,
    paddingHorizontal: spacing.m,
    paddingTop: 5,
    paddingBottom: 9,
  },
  stackedRow: { flexWrap: 'wrap', justifyContent: 'space-between' },
  names: { flex: 1, gap: 2 },
  stackedNames: { width: '100%' },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1, fontSize: 15, fontWeight: '500' },
  muted: { color: colors.mutedText },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  tightProgress: { flexDirection: 'column-reverse', alignItems: 'flex-end' },
  count: { fontSize: 22, fontWeight: '700', textAlign: 'right' },
  target: { fontSize: 13, fontWeight: '400', color: colors.mutedText },
  verdict: { alignItems: 'flex-end' },
  chance: { fontSize: 15, fontWeight: '700', color: colors.targetChasing },
  reached: { color: colors.targetReached },
})
