import { Text } from 'react-native'
import { CAPTURE_WIDTH, CARD_PIXELS } from '../../device'
import { colors, tabular } from '../../theme'

const DESIGN_WIDTH = 360

export const CARD_SIZE = {
  width: CAPTURE_WIDTH,
  height: (CAPTURE_WIDTH * CARD_PIXELS.height) / CARD_PIXELS.width,
}

/** The card is designed at 360 × 450, and laid out at whatever size this device captures sharply. */
export const scaled = (length) => (length * CAPTURE_WIDTH) / DESIGN_WIDTH

/** A picture's text ignores the fan's text size. The line height keeps descenders in the capture. */
export function CardText({ size, isBold, color = colors.text, style, children }) {
  const font = { fontSize: scaled(size), lineHeight: scaled(size * 1.3), color }
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[tabular, font, { fontWeight: isBold ? '700' : '400' }, style]}
    >
      {children}
    </Text>
  )
}
