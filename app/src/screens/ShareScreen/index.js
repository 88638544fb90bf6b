import { useSelector } from 'react-redux'
import { EmptyState, Loaded, Screen, useSheetCard } from '../../components'
import { t } from '../../i18n'
import { selectMyPlayersOn, selectUnreadFollowCount } from '../../redux'
import { Composer } from './Composer'
import { MyPlayersPicture } from './MyPlayersPicture'
import { GamePicture } from './GamePicture'

/** A picture outlives its game in the cache, so it keeps what Settings calls it by. */
const subjectOf = ({ id, state, awayAbbrev, awayScore, homeAbbrev, homeScore }) => ({
  gameId: id,
  game: { state, awayAbbrev, awayScore, homeAbbrev, homeScore },
})

export default function ShareScreen({ route }) {
  const { gameId } = route.params
  const resource = useSheetCard(gameId)
  return (
    <Screen title={t('share.title')}>
      <Loaded resource={resource}>
        {({ game, skaters }) => (
          <Composer subject={subjectOf(game)}>
            {(ref) => <GamePicture ref={ref} game={game} skaters={skaters} />}
          </Composer>
        )}
      </Loaded>
    </Screen>
  )
}

export function ShareMyPlayersScreen({ route }) {
  const { date } = route.params
  const rows = useSelector((state) => selectMyPlayersOn(state, date))
  const unread = useSelector((state) => selectUnreadFollowCount(state, date, { isPicture: true }))
  return (
    <Screen title={t('share.title')}>
      {rows.length === 0 ? (
        <EmptyState
          icon="star-outline"
          title={t('mine.noPicture')}
          body={unread > 0 ? t('mine.leftOut', { count: unread }) : t('mine.noPictureHint')}
        />
      ) : (
        <Composer subject={{ myPlayersDate: date }}>
          {(ref) => <MyPlayersPicture ref={ref} date={date} rows={rows} unread={unread} />}
        </Composer>
      )}
    </Screen>
  )
}
