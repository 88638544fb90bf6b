import { StyleSheet, Text, View } from 'react-native'
import { shallowEqual, useSelector } from 'react-redux'
import { warningInBrief, warningInFull, warningsAboutGames } from '../i18n/warnings'
import { selectGame, selectGameWarning } from '../redux'
import { colors, spacing } from '../theme'
import { Icon } from './Icon'
import { Notice } from './Notice'

const TEST_ID = 'game-warning'
const ICON = 'clock-alert-outline'

/** `selectGameWarning`, drawing again only when the warning changes. */
export const useGameWarning = (gameId, options) =>
  useSelector((state) => selectGameWarning(state, gameId, options), shallowEqual)

function selectText(state, { gameId, gameIds, showsRows }) {
  const doubts = (gameIds ?? [gameId])
    .map((id) => ({
      game: selectGame(state, id),
      warning: selectGameWarning(state, id, { showsRows }),
    }))
    .filter(({ warning }) => warning)
  if (doubts.length === 0) return null
  return gameIds ? warningsAboutGames(doubts) : warningInFull(doubts[0].warning)
}

/** The notice over one game's figures (`gameId`) or several games' (`gameIds`), if they need one. */
export function GameWarning(props) {
  const text = useSelector((state) => selectText(state, props))
  return text && <Notice testID={TEST_ID} icon={ICON} text={text} />
}

/** A `useGameWarning` in a few words, where there is no room for the notice. */
export function WarningMark({ warning, style, testID = TEST_ID, ...textProps }) {
  if (!warning) return null
  return (
    <View testID={testID} style={[styles.mark, style]}>
      <Icon name={ICON} size={14} color={colors.staleText} />
      <Text numberOfLines={1} {...textProps} style={styles.text}>
        {warningInBrief(warning)}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, flexShrink: 1 },
  text: { flexShrink: 1, fontSize: 12, fontWeight: '500', color: colors.staleText },
})
