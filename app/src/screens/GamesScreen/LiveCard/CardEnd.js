// A card is many cells of one list. The list itself has the card's colour, so that rows can slide
// over it, and each card's ends cut it apart again with the screen's.
import { StyleSheet, View } from 'react-native'
import { colors, radius, spacing } from '../../../theme'

export function CardEnd({ isTop, isBottom, children }) {
  return (
    <View style={[styles.screen, isBottom && styles.gap]}>
      <View style={[styles.card, isTop && styles.top, isBottom && styles.bottom]}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.screenFill },
  gap: { paddingBottom: spacing.s },
  card: { backgroundColor: colors.cardBackground, overflow: 'hidden' },
  top: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  bottom: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
})

export const cardListStyle = { marginHorizontal: spacing.s, backgroundColor: colors.cardBackground }
