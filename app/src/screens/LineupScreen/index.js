import { useResource } from '../../api'
import {
  EmptyState,
  GameHeading,
  GameWarning,
  LineupCredit,
  Loaded,
  Screen,
  Sections,
  useSheetReply,
} from '../../components'
import { t } from '../../i18n'
import { abbrevOf } from '../../i18n/phrases'
import { TeamLineup } from './TeamLineup'

/** Why a team has no lineup, as a key of `lineup.missing`. Only `notReleased` promises one. */
function whyMissing(game, teamId, source) {
  if (game.state === 'postponed' || game.state === 'final') return game.state
  if (source?.isOn === false) return 'off'
  return source?.unreadable.includes(abbrevOf(game, teamId)) ? 'unreadable' : 'notReleased'
}

function Lineups({ game, entries }) {
  const { data: source } = useResource('lineupSource')
  const teams = [game.awayId, game.homeId].map((teamId) => ({
    teamId,
    entries: entries.filter((entry) => entry.teamId === teamId),
    reason: whyMissing(game, teamId, source),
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
