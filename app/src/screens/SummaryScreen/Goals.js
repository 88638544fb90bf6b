import { PlayerItem, Remark, Section } from '../../components'
import { t } from '../../i18n'
import { abbrevOf, dotted, periodName } from '../../i18n/phrases'
import { formatCountdown } from '../../time'

/** "2nd 4:12 PP". */
function goalTime({ period, periodSeconds, strength }) {
  return t(`summary.goalTime.${strength}`, {
    period: periodName({ period }),
    time: formatCountdown(periodSeconds),
  })
}

const assistsOf = ({ assists }) =>
  assists.length === 0
    ? t('summary.unassisted')
    : t('summary.assistedBy', { names: assists.map(({ name }) => name).join(', ') })

function Goal({ game, goal, tally }) {
  const { playerId, teamId, name, period, score } = goal
  const facts = dotted(
    abbrevOf(game, teamId),
    period && goalTime(goal),
    tally && t('summary.scorers.count', { count: tally }),
  )
  return (
    <PlayerItem
      playerId={playerId}
      teamId={teamId}
      name={name ?? t('summary.uncredited')}
      detail={playerId ? `${facts}\n${assistsOf(goal)}` : facts}
      figure={score && t('summary.score', score)}
    />
  )
}

/** Every goal in order, with the running score. A scorer's total stands on his last one. */
export function Goals({ game, goals, shootoutWinnerId }) {
  function tallyOn(goal) {
    const his = goals.filter(({ playerId }) => playerId && playerId === goal.playerId)
    return his.at(-1) === goal && his.length
  }

  return (
    <Section title={t('summary.scorers.title')} testID="summary-scorers">
      {goals.map((goal) => (
        <Goal key={goal.id} game={game} goal={goal} tally={tallyOn(goal)} />
      ))}
      {shootoutWinnerId ? (
        <PlayerItem
          teamId={shootoutWinnerId}
          name={t('summary.shootout', { team: abbrevOf(game, shootoutWinnerId) })}
          detail={t('summary.shootoutHint')}
          figure={t('summary.score', { away: game.awayScore, home: game.homeScore })}
        />
      ) : (
        goals.length === 0 && <Remark>{t('summary.scorers.none')}</Remark>
      )}
    </Section>
  )
}
