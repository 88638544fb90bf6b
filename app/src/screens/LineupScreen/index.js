import {
  EmptyState,
  GameHeading,
  GameWarning,
  LineupCredit,
  Loaded,
  Screen,
  Sections,
  useSheetReply,
  useWhyNoLineup,
} from '../../components'
import { t } from '../../i18n'
import { TeamLineup } from './TeamLineup'

function Lineups({ game, entries }) {
  const whyNoLineup = useWhyNoLineup(game)
  const teams = [game.awayId, game.homeId].map((teamId) => ({
    teamId,
    entries: entries.filter((entry) => entry.teamId === teamId),
    reason: whyNoLineup(teamId),
  }))
  const [{ reason }, home] = teams
  return (
    <Sections>
      <GameHeading game={game} />
      <LineupCredit />
      {entries.length === 0 && reason === home.reason ? (
        <EmptyState
          icon="clipboard-text-clock-outline"
          title={t(`lineup.missing.${reason}.title`)}
          body={t(`lineup.missing.${reason}.hint`)}
        />
      ) : (
        teams.map((team, side) => <TeamLineup key={side} game={game} {...team} />)
      )}
    </Sections>
  )
}

export default function LineupScreen({ route }) {
  const { gameId } = route.params
  return (
    <Screen title={t('lineup.title')}>
      <GameWarning gameId={gameId} />
      <Loaded resource={useSheetReply('lineup', gameId)}>{(data) => <Lineups {...data} />}</Loaded>
    </Screen>
  )
}
