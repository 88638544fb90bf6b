import { useWindowDimensions } from 'react-native'
import { useSelector } from 'react-redux'
import { useResource, useWatch } from '../../api'
import { Loaded, Screen, Sections } from '../../components'
import { t } from '../../i18n'
import { selectPlayer } from '../../redux'
import { RecentGames } from './chart'
import { SeasonCard } from './SeasonCard'
import { TonightStrip } from './TonightStrip'
import { useTonight } from './useTonight'

/** On a narrower screen, or in larger text, the header would cut off his surname. */
const FULL_NAME_WIDTH = 360

export default function PlayerDetailScreen({ route }) {
  const { playerId } = route.params
  useWatch('players')
  const player = useSelector((state) => selectPlayer(state, playerId))
  const season = useResource('playerSeason', playerId)
  const tonight = useTonight(playerId)
  const { width, fontScale } = useWindowDimensions()
  const name = width >= FULL_NAME_WIDTH * fontScale ? player?.name : player?.lastName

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
        {tonight && <TonightStrip {...tonight} />}
        <RecentGames log={log} stats={stats} isGoalie={isGoalie} />
      </Sections>
    )
  }

  return (
    <Screen title={name ?? tonight?.line.name ?? t('player.title')}>
      <Loaded resource={season}>{renderSeason}</Loaded>
    </Screen>
  )
}
