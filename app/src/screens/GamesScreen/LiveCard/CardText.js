import { StyleSheet, Text } from 'react-native'
import { colors, tabular } from '../../../theme'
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

const styles = StyleSheet.create({ text: { color: colors.text, fontSize: 12, ...tabular } })
