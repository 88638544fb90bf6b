import { isStale } from '@hockey/rules'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { Icon } from '../../../../components'
import { selectServerNow } from '../../../../redux'
import { colors, spacing } from '../../../../theme'
import { CardText } from '../CardText'
import { cardStyles } from '../layout'
import { staleness } from './wording'

/** A stale game's age in whole minutes, or null while it is fresh. */
export function useStaleMinutes(game) {
  return useSelector((state) => {
    const now = selectServerNow(state)
    return isStale(game, now) ? Math.floor((now - Date.parse(game.lastUpdated)) / 60_000) : null
  })
}

export function StaleMark({ minutes }) {
  if (minutes === null) return null
  return (
    <View style={[cardStyles.line, styles.mark]}>
      <Icon name="clock-alert-outline" size={14} color={colors.staleText} />
      <CardText style={styles.text}>{staleness(minutes)}</CardText>
    </View>
  )
}

const styles = StyleSheet.create({
  mark: { gap: spacing.xs },
  text: { color: colors.staleText, fontWeight: '500' },
})
