import { hasStarted } from '@hockey/rules'
import { useNavigation } from '@react-navigation/native'
import { Pressable, StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { useFailure } from '../../../api'
import {
  failureReason,
  GameWarning,
  Icon,
  Notice,
  RetryButton,
  useIsNarrow,
} from '../../../components'
import { t } from '../../../i18n'
import { selectCard } from '../../../redux'
import { colors, pressedStyle, spacing, TOUCH_TARGET } from '../../../theme'
import { CardText } from './CardText'
import { cardStyles, useCardLayout } from './layout'
import { ColumnHeadings } from './rows/ColumnHeadings'
import { useGameFields } from './useGameFields'

const SHEETS = [
  { name: 'Lineup', icon: 'clipboard-list-outline', fits: () => true },
  { name: 'Preview', icon: 'binoculars', fits: (game) => game.state === 'scheduled' },
  { name: 'Summary', icon: 'text-box-outline', fits: (game) => game.state === 'final' },
  { name: 'Shots', icon: 'scatter-plot-outline', fits: hasStarted },
  { name: 'Share', icon: 'share-variant', fits: hasStarted },
]

const MOST_ICONS_WHEN_NARROW = 3

function SheetButton({ name, icon, gameId }) {
  const navigation = useNavigation()
  const key = name.toLowerCase()
  return (
    <Pressable
      role="button"
      testID={`${key}-button-${gameId}`}
      onPress={() => navigation.navigate(name, { gameId })}
      style={({ pressed }) => [cardStyles.line, styles.button, pressed && pressedStyle]}
    >
      {icon && <Icon name={icon} size={18} color={colors.link} />}
      <CardText style={styles.buttonText}>{t(`${key}.title`)}</CardText>
    </Pressable>
  )
}

function RowsFailure({ gameId, hasRows }) {
  const { failure, retry } = useFailure('card', gameId)
  // With rows on show, the offline bar or the stale mark says the rest.
  if (!failure || (hasRows && failure.cause !== 'refused')) return null
  return (
    <Notice icon="cloud-alert-outline" text={failureReason(failure)}>
      <RetryButton mode="text" onPress={retry} isRetrying={failure.isRetrying} />
    </Notice>
  )
}

/** Between an open card's head and its rows: its sheets, any trouble, and the column headings. */
export function CardToolbar({ gameId }) {
  const game = useGameFields(gameId, ['state'])
  const hasRows = useSelector((state) => selectCard(state, gameId)?.skaters.length > 0)
  const { isStacked } = useCardLayout()
  const sheets = SHEETS.filter(({ fits }) => fits(game))
  const isCrowded = useIsNarrow() && sheets.length > MOST_ICONS_WHEN_NARROW
  const hasIcons = !isStacked && !isCrowded
  return (
    <View>
      <View style={cardStyles.line}>
        {sheets.map(({ name, icon }) => (
          <SheetButton key={name} name={name} icon={hasIcons && icon} gameId={gameId} />
        ))}
      </View>
      <GameWarning gameId={gameId} showsRows />
      <RowsFailure gameId={gameId} hasRows={hasRows} />
      {hasRows && <ColumnHeadings gameId={gameId} />}
    </View>
  )
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs, minHeight: TOUCH_TARGET },
  buttonText: { color: colors.link, fontSize: 14, fontWeight: '500' },
})
