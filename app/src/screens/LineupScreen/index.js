import { useResource } from '../../api'
import {
  EmptyState,
  GameHeading,
  LineupCredit,
  Loaded,
  Screen,
  Sections,
  useSheetGame,
} from '../../components'
import { t } from '../../i18n'
import { TeamLineup } from './TeamLineup'

function Lineups({ game, entries }) {
  const teamIds = game ? [game.awayId, game.homeId] : entries.map((entry) => entry.teamId)
  return (
    <Sections>
      <GameHeading game={game} />
      <LineupCredit />
      {entries.length === 0 ? (
        <EmptyState
          icon="clipboard-text-clock-outline"
          title={t('lineup.notReleased')}
          body={t('lineup.notReleasedHint')}
        />
      ) : (
        [...new Set(teamIds)].map((teamId) => (
          <TeamLineup
            key={teamId}
            teamId={teamId}
            entries={entries.filter((entry) => entry.teamId === teamId)}
          />
        ))
      )}
    </Sections>
  )
}

export default function LineupScreen({ route }) {
  const { gameId } = route.params
  const game = useSheetGame(gameId)
  const lineup = useResource('lineup', gameId)
  return (
    <Screen title={t('lineup.title')}>
      <Loaded resource={lineup}>
        {({ entries }) => <Lineups game={game} entries={entries} />}
      </Loaded>
    </Screen>
  )
}
