import { useDeferredValue, useMemo } from 'react'
import { useSelector } from 'react-redux'
import { useResource, useWatch } from '../../api'
import { FollowButton, GameWarning, Loaded, Screen, Sections, useIsNarrow } from '../../components'
import { t } from '../../i18n'
import { selectPlayer } from '../../redux'
import { RecentGames } from './chart'
import { SeasonCard, SeasonFigures } from './SeasonCard'
import { Tonight, useTonight } from './tonight'
import { WhereHeShoots } from './WhereHeShoots'

export default function PlayerDetailScreen({ route }) {
  const { playerId } = route.params
  useWatch('players')
  const player = useSelector((state) => selectPlayer(state, playerId))
  const season = useResource('playerSeason', playerId)
  const { game, row, line } = useTonight(playerId)
  const isNarrow = useIsNarrow()
  // The rink is below the fold, so it waits until the chart is on screen.
  const isRinkDue = useDeferredValue(season.data !== undefined, false)

  // A man called up tonight can be opened before the list of players has him.
  const { name, firstTarget } = player ?? row ?? {}
  const isGoalie = player ? player.position === 'G' : row?.saves !== undefined
  const skater = useMemo(() => ({ playerId, name, firstTarget }), [playerId, name, firstTarget])
  const star = name && !isGoalie && <FollowButton testID={`follow-${playerId}`} {...skater} />

  return (
    <Screen
      title={player?.lastName ?? row?.shortName ?? t('player.title')}
      action={!isNarrow && star}
    >
      <GameWarning gameId={game?.id} showsRows={Boolean(row)} />
      <Sections>
        {name && <Tonight player={skater} isGoalie={isGoalie} game={game} row={row} line={line} />}
        {(name || season.data) && (
          <SeasonCard name={name} player={player} action={isNarrow && star}>
            {season.data && (
              <SeasonFigures
                stats={season.data.stats}
                playoffs={season.data.playoffs}
                // His row's SSLG already holds the season's, so it replaces that figure.
                sslg={row && !isGoalie ? row.sslg : season.data.stats.sslg}
                isPlayoffNight={Boolean(row) && game.type === 'playoffs'}
                isGoalie={isGoalie}
              />
            )}
          </SeasonCard>
        )}
        <Loaded resource={season}>
          {({ stats, log }) => (
            <RecentGames playerId={playerId} log={log} stats={stats} isGoalie={isGoalie} />
          )}
        </Loaded>
        {isRinkDue && name && !isGoalie && (
          <WhereHeShoots playerId={playerId} gameId={row?.gameId} />
        )}
      </Sections>
    </Screen>
  )
}
