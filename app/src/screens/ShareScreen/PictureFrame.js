import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../../theme'
import { PICTURE_SIZE } from './pictureScale'

/** Shows the picture as large as the screen allows, without changing the size it is laid out at. */
export function PictureFrame({ children }) {
  const [scale, setScale] = useState(0)

  function fit({ nativeEvent: { layout } }) {
    setScale(Math.min(layout.width / PICTURE_SIZE.width, layout.height / PICTURE_SIZE.height))
  }

  return (
    <View style={styles.frame} onLayout={fit}>
      <View style={[styles.picture, { transform: [{ scale }] }]}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', margin: spacing.l },
  picture: { position: 'absolute' },
})
