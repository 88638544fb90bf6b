import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Text } from 'react-native-paper'
import { spacing } from '../../theme'

const TERM_WIDTH = 76

export function Definition({ term, meaning, color }) {
  const { fontScale } = useWindowDimensions()
  return (
    <View style={styles.row} accessible>
      <Text variant="labelLarge" style={[{ width: TERM_WIDTH * fontScale }, color && { color }]}>
        {term}
      </Text>
      <Text variant="bodyMedium" style={styles.meaning}>
        {meaning}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.s },
  meaning: { flex: 1 },
})
