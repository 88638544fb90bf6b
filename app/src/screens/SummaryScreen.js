import { hasStarted, summarize } from '@hockey/rules'
import {
  EmptyState,
  GameHeading,
  Loaded,
  Notice,
  PlayerItem,
  Remark,
  Screen,
  Section,
  Sections,
  useSheetCard,
} from '../components'
import { t } from '../i18n'
import { abbrevOf, dotted, periodName } from '../i18n/phrases'
import { formatCountdown } from '../time'

const LISTS = ['scorers', 'shotLeaders', 'playmakers', 'pointProducers']

/** "2nd 4:12 PP". */
function goalTime({ period, periodSeconds, strength }) {
  return t(`summary.goalTime.${strength}`, {
    period: periodName({ period }),
    time: formatCountdown(periodSeconds),
  })
}

function Lists({ game, card }) {
  const summary = summarize(card)

  function detailOf(list, { playerId, teamId }) {
    const abbrev = abbrevOf(game, teamId)
    if (list !== 'scorers') return abbrev
    const goals = summary.goals.filter((goal) => goal.playerId === playerId)
    return dotted(abbrev, ...goals.map((goal) => goalTime(goal)))
  }

  return LISTS.map((list) => (
    <Section key={list} title={t(`summary.${list}.title`)} testID={`summary-${list}`}>
      {summary[list].length === 0 && <Remark>{t(`summary.${list}.none`)}</Remark>}
      {summary[list].map((line) => (
        <PlayerItem
          key={line.playerId}
          playerId={line.playerId}
          teamId={line.teamId}
          name={line.name}
          detail={detailOf(list, line)}
          figure={t(`summary.${list}.count`, { count: line.count })}
        />
      ))}
    </Section>
  ))
}

export default function SummaryScreen({ route }) {
  const { gameId } = route.params
  const resource = useSheetCard(gameId)

  const renderSummary = ({ game, ...card }) => (
    <Sections>
      <GameHeading game={game} />
      {hasStarted(game) ? (
        <Lists game={game} card={card} />
      ) : (
        <EmptyState title={t('summary.notStarted')} body={t('summary.notStartedHint')} />
      )}
    </Sections>
  )

  return (
    <Screen title={t('summary.title')}>
      {resource.data?.game.arePlaysDelayed && (
        <Notice icon="timer-sand" text={t('summary.playsDelayed')} />
      )}
      <Loaded resource={resource}>{renderSummary}</Loaded>
    </Screen>
  )
}
