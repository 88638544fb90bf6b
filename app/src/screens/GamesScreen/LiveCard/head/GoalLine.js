import { goalNewsLeft } from '@hockey/rules'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { Icon } from '../../../../components'
import { t } from '../../../../i18n'
import { abbrevOf } from '../../../../i18n/phrases'
import { selectFiguresNow } from '../../../../redux'
import { colors, radius, spacing } from '../../../../theme'
import { CardText } from '../CardText'
import { cardStyles } from '../layout'
import { goalCredit } from './wording'

export const useIsGoalNews = (game) =>
  useSelector((state) => goalNewsLeft(game, selectFiguresNow(state)) > 0)

/** "Goal DET  Larkin from Seider, Kane · PP", or the team alone until a play names the scorer. */
export function GoalLine({ game }) {
  const { lastGoal } = game
  return (
    <View testID={`goal-line-${game.id}`} style={[cardStyles.line, styles.banner]}>
      <Icon name="alarm-light" size={14} color={colors.goalBannerText} />
      <CardText style={[styles.text, styles.team]}>
        {t('card.goal.news', { team: abbrevOf(game, lastGoal.teamId) })}
      </CardText>
      <CardText style={styles.text}>{goalCredit(lastGoal)}</CardText>
    </View>
  )
}

const styles = StyleSheet.create({
  banner: {
    flex: 1,
    alignSelf: 'stretch',
    gap: 6,
    paddingHorizontal: spacing.s,
    borderRadius: radius.pill,
    backgroundColor: colors.goalBannerBackground,
  },
  text: { flexShrink: 1, color: colors.goalBannerText },
  team: { flexShrink: 0, fontWeight: '700' },
})
