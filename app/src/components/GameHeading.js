import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { dotted, gameDay, gameInBrief, gameStatus } from '../i18n/phrases'
import { spacing, tabular } from '../theme'
import { Remark } from './Section'

/** Says which game a sheet is about. */
export function GameHeading({ game }) {
  if (!game) return null
  return (
    <View style={styles.heading}>
      <Text variant="headlineSmall" style={tabular}>
        {gameInBrief(game)}
      </Text>
      <Remark>{dotted(gameDay(game), gameStatus(game))}</Remark>
    </View>
  )
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', paddingVertical: spacing.s },
})
