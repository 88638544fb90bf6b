import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { t } from '../../../i18n'
import { reachedSoFar } from '../../../i18n/myPlayers'
import {
  selectLineWarning,
  selectMyPlayersOn,
  selectPreference,
  selectUnreadFollowCount,
} from '../../../redux'
import { colors, radius, spacing } from '../../../theme'
import { CardText } from '../LiveCard'
import { MyPlayerRow } from './MyPlayerRow'
import { MyPlayersHead } from './MyPlayersHead'

/** The card that leads a day's games when any followed player has one. */
export const MyPlayers = memo(function MyPlayers({ date }) {
  const rows = useSelector((state) => selectMyPlayersOn(state, date))
  const isFolded = useSelector((state) => selectPreference(state, 'areMyPlayersFolded'))
  const unread = useSelector(selectUnreadFollowCount)
  const isInDoubt = useSelector((state) =>
    rows.some(({ playerId, line }) => selectLineWarning(state, playerId, line)),
  )
  if (rows.length === 0 && unread === 0) return null

  return (
    <View testID="my-players" style={styles.card}>
      <MyPlayersHead
        date={date}
        summary={rows.length > 0 ? reachedSoFar(rows) : null}
        isFolded={isFolded}
        hidesWarning={isFolded && (isInDoubt || unread > 0)}
      />
      {!isFolded &&
        rows.map((row) => <MyPlayerRow key={`${row.playerId}-${row.game.id}`} {...row} />)}
      {!isFolded && unread > 0 && (
        <CardText numberOfLines={0} style={styles.unread}>
          {t('mine.unread', { count: unread })}
        </CardText>
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    marginBottom: spacing.s,
    borderRadius: radius.card,
    backgroundColor: colors.cardBackground,
  },
  unread: { padding: spacing.m, paddingTop: spacing.xs, color: colors.staleText },
})
