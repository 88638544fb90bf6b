import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../../theme'
import { CARD_SIZE } from './cardScale'

/** Shows the card as large as the screen allows, without changing the size it is laid out at. */
export function CardFrame({ children }) {
  const [scale, setScale] = useState(0)

  function fit({ nativeEvent: { layout } }) {
    setScale(Math.min(layout.width / CARD_SIZE.width, layout.height / CARD_SIZE.height))
  }

  return (
    <View style={styles.frame} onLayout={fit}>
      <View style={[styles.card, { transform: [{ scale }] }]}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', margin: spacing.l },
  card: { position: 'absolute' },
})
