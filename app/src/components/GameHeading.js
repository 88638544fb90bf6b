import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { gameStatus } from '../i18n/phrases'
import { dotted, gameInBrief } from '../i18n/screenPhrases'
import { spacing, tabular } from '../theme'
import { formatDay } from '../time'
import { Remark } from './Section'

/** Says which game a sheet is about. */
export function GameHeading({ game }) {
  const { t } = useTranslation()
  if (!game) return null
  return (
    <View style={styles.heading}>
      <Text variant="headlineSmall" style={tabular}>
        {gameInBrief(t, game)}
      </Text>
      <Remark>{dotted(formatDay(game.date), gameStatus(t, game))}</Remark>
    </View>
  )
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', paddingVertical: spacing.s },
})
