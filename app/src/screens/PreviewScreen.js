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

function Goalies({ teamId, goalies }) {
  const starter = goalies.find((goalie) => goalie.isProbableStarter)
  return (
    <>
      <Subheading>{t(starter ? 'preview.probableGoalie' : 'preview.goalies')}</Subheading>
      {!starter && <Remark>{t('preview.noStarter')}</Remark>}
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

function TeamPreview({ teamId, streaks, areStreaksKnown, goalies }) {
  const team = useSelector((state) => selectTeam(state, teamId))
  return (
    <Section
      title={team?.name ?? t('clock.undecided')}
      teamId={teamId}
      testID={`preview-${teamId}`}
    >
      <Streaks teamId={teamId} streaks={streaks} areStreaksKnown={areStreaksKnown} />
      <Goalies teamId={teamId} goalies={goalies} />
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
              <TeamPreview key={side} {...team} />
            ))}
            <LineupCredit />
          </Sections>
        )}
      </Loaded>
    </Screen>
  )
}
