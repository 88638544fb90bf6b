import { useSelector } from 'react-redux'
import { useResource, useWatch } from '../../api'
import { Loaded, Screen, Sections, useIsNarrow } from '../../components'
import { t } from '../../i18n'
import { selectPlayer } from '../../redux'
import { RecentGames } from './chart'
import { SeasonCard } from './SeasonCard'
import { TonightStrip } from './TonightStrip'
import { useTonight } from './useTonight'

export default function PlayerDetailScreen({ route }) {
  const { playerId } = route.params
  useWatch('players')
  const player = useSelector((state) => selectPlayer(state, playerId))
  const season = useResource('playerSeason', playerId)
  const tonight = useTonight(playerId)
  const name = useIsNarrow()
    ? (player?.lastName ?? tonight?.line.shortName)
    : (player?.name ?? tonight?.line.name)
  const strip = tonight && <TonightStrip {...tonight} />

  function renderSeason({ stats, playoffs, log }) {
    // A goalie called up tonight can be opened before the list of players has him.
    const isGoalie = player ? player.position === 'G' : Boolean(tonight?.isGoalie)
    // His row's SSLG already holds the season's, so it replaces that figure and is never added.
    const sslg = tonight && !isGoalie ? tonight.line.sslg : stats.sslg
    return (
      <Sections>
        <SeasonCard
          player={player}
          stats={{ ...stats, sslg }}
          playoffs={playoffs}
          isGoalie={isGoalie}
        />
        {strip}
        <RecentGames log={log} stats={stats} isGoalie={isGoalie} />
      </Sections>
    )
  }

  const loaded = <Loaded resource={season}>{renderSeason}</Loaded>
  return (
    <Screen title={name ?? t('player.title')}>
      {season.data ? (
        loaded
      ) : (
        // A server that has just started knows tonight's game before it knows the season.
        <Sections>
          {strip}
          {loaded}
        </Sections>
      )}
    </Screen>
  )
}
