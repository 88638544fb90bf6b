import { hasStarted } from '@hockey/rules'
import { useSelector } from 'react-redux'
import {
  GameHeading,
  GameWarning,
  LineupCredit,
  Loaded,
  PlayerItem,
  Remark,
  Screen,
  Section,
  Sections,
  Subheading,
  useSheetReply,
  useWhyNoLineup,
} from '../components'
import { t } from '../i18n'
import { savePercentageOrDash } from '../i18n/phrases'
import { selectTeam } from '../redux'

function Streaks({ teamId, streaks, areStreaksKnown }) {
  return (
    <>
      <Subheading>{t('preview.streaks')}</Subheading>
      {!areStreaksKnown && <Remark>{t('preview.streaksLoading')}</Remark>}
      {areStreaksKnown && streaks.length === 0 && <Remark>{t('preview.noStreaks')}</Remark>}
      {streaks.map(({ playerId, name, goalStreak }) => (
        <PlayerItem
          key={playerId}
          playerId={playerId}
          teamId={teamId}
          name={name}
          figure={t('preview.streak', { count: goalStreak })}
        />
      ))}
    </>
  )
}

function Goalies({ game, teamId, goalies }) {
  const isAwaited = useWhyNoLineup(game)(teamId) === 'notReleased' && !hasStarted(game)
  const starter = goalies.find((goalie) => goalie.isProbableStarter)
  const role = hasStarted(game) ? 'lineup.starter' : 'preview.probableGoalie'
  return (
    <>
      <Subheading>{t(starter ? role : 'preview.goalies')}</Subheading>
      {!starter && <Remark>{t(isAwaited ? 'preview.noStarter' : 'preview.unknownStarter')}</Remark>}
      {(starter ? [starter] : goalies).map(({ playerId, name, gp, svPct }) => (
        <PlayerItem
          key={playerId}
          playerId={playerId}
          teamId={teamId}
          name={name}
          detail={gp !== null && t('preview.gamesPlayed', { count: gp })}
          figure={t('preview.savePercentage', { svPct: savePercentageOrDash(svPct) })}
        />
      ))}
    </>
  )
}

function TeamPreview({ game, teamId, streaks, areStreaksKnown, goalies }) {
  const team = useSelector((state) => selectTeam(state, teamId))
  return (
    <Section
      title={team?.name ?? t('clock.undecided')}
      teamId={teamId}
      testID={`preview-${teamId}`}
    >
      <Streaks teamId={teamId} streaks={streaks} areStreaksKnown={areStreaksKnown} />
      <Goalies game={game} teamId={teamId} goalies={goalies} />
    </Section>
  )
}

export default function PreviewScreen({ route }) {
  const { gameId } = route.params
  const preview = useSheetReply('preview', gameId)
  return (
    <Screen title={t('preview.title')}>
      <GameWarning gameId={gameId} />
      <Loaded resource={preview}>
        {({ game, teams }) => (
          <Sections>
            <GameHeading game={game} />
            {teams.map((team, side) => (
              <TeamPreview key={side} game={game} {...team} />
            ))}
            <LineupCredit />
          </Sections>
        )}
      </Loaded>
    </Screen>
  )
}
