import { useState } from 'react'
import { useSelector } from 'react-redux'
import { useResource } from '../../api'
import { Loaded, Screen } from '../../components'
import { t } from '../../i18n'
import { selectChosenDate, selectSeason } from '../../redux'
import { DateStrip } from './DateStrip'
import { GameList } from './GameList'
import { CardLayoutProvider } from './LiveCard'
import { NoGames } from './NoGames'

function Day({ date }) {
  const day = useResource('day', date)
  const [places] = useState(() => new Map())
  return (
    <Loaded resource={day}>
      {({ gameIds }) =>
        gameIds.length > 0 ? <GameList key={date} date={date} places={places} /> : <NoGames />
      }
    </Loaded>
  )
}

/** On a first launch, the app does not know the league's day until `/meta` answers. */
function UnknownDay() {
  return <Loaded resource={useResource('meta')}>{() => null}</Loaded>
}

export default function GamesScreen() {
  const phase = useSelector((state) => selectSeason(state)?.phase ?? 'unknown')
  const date = useSelector(selectChosenDate)
  return (
    <Screen title={t(`games.title.${phase}`)}>
      <CardLayoutProvider>
        <DateStrip />
        {date ? <Day date={date} /> : <UnknownDay />}
      </CardLayoutProvider>
    </Screen>
  )
}
