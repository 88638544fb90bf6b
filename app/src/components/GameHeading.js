import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { useWatch } from '../api'
import { gameStatus } from '../i18n/phrases'
import { dotted, gameInBrief } from '../i18n/screenPhrases'
import { selectGame } from '../redux'
import { spacing, tabular } from '../theme'
import { formatDay } from '../time'
import { Remark } from './Section'

/** A sheet's game. One from outside the date strip is read for the purpose. */
export function useSheetGame(gameId) {
  const game = useSelector((state) => selectGame(state, gameId))
  useWatch('card', game ? undefined : gameId)
  return game
}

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
