import { hatTrickMark } from '@hockey/rules'
import { StyleSheet, Text, View } from 'react-native'
import { t } from '../i18n'
import { colors, radius } from '../theme'
import { Icon } from './Icon'

/** A plain hat at two goals. From three it is filled in, with the count. */
export function HatMark({ line: { gameId, playerId, goals }, ...textProps }) {
  const mark = hatTrickMark(goals)
  if (!mark) return null
  const isHatTrick = mark === 'hatTrick'
  return (
    <View
      testID={`${isHatTrick ? 'hat-trick' : 'hat-watch'}-${gameId}-${playerId}`}
      role="img"
      aria-label={t(`hat.${mark}`)}
      style={isHatTrick && styles.hatTrick}
    >
      <Icon name="hat-fedora" size={16} color={isHatTrick ? colors.hatTrickText : colors.text} />
      {isHatTrick && (
        <Text {...textProps} style={styles.goals}>
          {goals}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  hatTrick: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 1,
    paddingHorizontal: 4,
    borderRadius: radius.chip,
    backgroundColor: colors.hatTrickBackground,
  },
  goals: { fontSize: 11, fontWeight: '700', color: colors.hatTrickText },
})
