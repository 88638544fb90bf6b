import { StyleSheet, Text } from 'react-native'
import { colors, spacing, tabular } from '../../../theme'
import { MAX_FONT_SCALE } from './layout'

/** One line of text. Lighter than Paper's, which matters on a card with hundreds of them. */
export function CardText({ style, ...props }) {
  return (
    <Text
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.text, style]}
      {...props}
    />
  )
}

export function CardSentence(props) {
  return <CardText numberOfLines={0} style={styles.sentence} {...props} />
}

const styles = StyleSheet.create({
  text: { color: colors.text, fontSize: 12, ...tabular },
  sentence: { color: colors.mutedText, padding: spacing.l, fontSize: 14, textAlign: 'center' },
})
