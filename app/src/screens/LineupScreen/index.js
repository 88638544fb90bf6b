import { useTranslation } from 'react-i18next'
import { useResource } from '../../api'
import { EmptyState, Loaded, Screen } from '../../components'
import { GameHeading } from '../../components/GameHeading'
import { LineupCredit } from '../../components/LineupCredit'
import { Sections } from '../../components/Section'
import { useSheetGame } from '../../components/useSheetGame'
import { TeamLineup } from './TeamLineup'

function Lineups({ game, entries }) {
  const { t } = useTranslation()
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
  const { t } = useTranslation()
  const game = useSheetGame(gameId)
  const lineup = useResource('lineup', gameId)
  return (
    <Screen title={t('lineup.title')} isSheet>
      <Loaded resource={lineup}>
        {({ entries }) => <Lineups game={game} entries={entries} />}
      </Loaded>
    </Screen>
  )
}
