import { formatSavePercentage } from '@hockey/rules'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { t } from '../../../../i18n'
import { dotted, savesOnShots } from '../../../../i18n/phrases'
import { colors, radius, spacing } from '../../../../theme'
import { CardText } from '../CardText'
import { cardStyles, useCardLayout } from '../layout'
import { RowFrame } from './RowFrame'
import { useRowTeam } from './useRowTeam'
import { describeGoalie } from './wording'

export function Tier({ tier }) {
  const color = colors[`${tier}Tier`]
  return (
    <View style={[styles.tier, { borderColor: color }]}>
      <CardText style={[styles.tierText, { color }]}>{t(`tier.${tier}`)}</CardText>
    </View>
  )
}

export const GoalieRow = memo(function GoalieRow({ line }) {
  const { isStacked } = useCardLayout()
  const team = useRowTeam(line)
  const counts = dotted(team.abbrev, savesOnShots(line))
  const countsText = <CardText style={styles.counts}>{counts}</CardText>
  const tier = line.tier && <Tier tier={line.tier} />

  return (
    <RowFrame
      testID={`goalie-${line.gameId}-${line.playerId}`}
      label={describeGoalie(line, team)}
      line={line}
      team={team}
      detail={isStacked ? tier : countsText}
      fact={isStacked && countsText}
      figures={
        <View style={styles.figures}>
          <CardText style={[styles.percentage, !line.tier && cardStyles.muted]}>
            {line.tier ? formatSavePercentage(line.svPct) : t('unknown.savePercentage')}
          </CardText>
          {!isStacked && tier}
        </View>
      }
    />
  )
})

const styles = StyleSheet.create({
  counts: { flexShrink: 1, color: colors.mutedText },
  figures: { alignItems: 'flex-end', gap: 1 },
  percentage: { fontSize: 17, fontWeight: '700' },
  tier: { paddingHorizontal: spacing.s - 2, borderWidth: 1, borderRadius: radius.pill },
  tierText: { fontSize: 11, fontWeight: '500' },
})
