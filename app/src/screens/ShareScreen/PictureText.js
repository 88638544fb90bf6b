import { Text } from 'react-native'
import { colors, tabular } from '../../theme'
import { scaled } from './pictureScale'

/** A picture's text ignores the fan's text size. The line height keeps descenders in the capture. */
export function PictureText({ size, isBold, color = colors.text, style, testID, children }) {
  const font = { fontSize: scaled(size), lineHeight: scaled(size * 1.3), color }
  return (
    <Text
      testID={testID}
      allowFontScaling={false}
      numberOfLines={1}
      style={[tabular, font, { fontWeight: isBold ? '700' : '400' }, style]}
    >
      {children}
    </Text>
  )
}
