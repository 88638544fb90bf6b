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
import { colors, spacing } from '../../../theme'
import { CardEnd, CardText } from '../LiveCard'
import { MyPlayerRow } from './MyPlayerRow'
import { MyPlayersHead } from './MyPlayersHead'

/** The card that leads a day's games when any followed player has one. */
export function MyPlayers({ date }) {
  const rows = useSelector((state) => selectMyPlayersOn(state, date))
  const isFolded = useSelector((state) => selectPreference(state, 'areMyPlayersFolded'))
  const unread = useSelector((state) => selectUnreadFollowCount(state, date))
  const isInDoubt = useSelector((state) =>
    rows.some(({ playerId, line }) => selectLineWarning(state, playerId, line)),
  )
  if (rows.length === 0 && unread === 0) return <View style={styles.absent} />

  return (
    <CardEnd isTop isBottom>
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
    </CardEnd>
  )
}

const styles = StyleSheet.create({
  // The list holds its top cell still. Were this one flat, the card would arrive out of sight.
  absent: { height: 1, backgroundColor: colors.screenFill },
  unread: { padding: spacing.m, paddingTop: spacing.xs, color: colors.staleText },
})
