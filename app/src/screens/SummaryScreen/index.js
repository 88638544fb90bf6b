import { hasStarted, summarize } from '@hockey/rules'
import { useNavigation } from '@react-navigation/native'
import {
  EmptyState,
  GameHeading,
  GameWarning,
  Loaded,
  PlayerItem,
  Remark,
  Screen,
  Section,
  Sections,
  ThumbButton,
  useGameWarning,
  useSheetCard,
} from '../../components'
import { t } from '../../i18n'
import { abbrevOf, dotted, savePercentageOrDash, savesOnShots } from '../../i18n/phrases'
import { Goals } from './Goals'

const TOP_LISTS = ['shotLeaders', 'playmakers', 'pointProducers']

function TopList({ game, name, list: { lines, moreTied }, isWhole }) {
  const figureOf = ({ count }) => t(`summary.${name}.count`, { count })
  return (
    <Section title={t(`summary.${name}.title`)} testID={`summary-${name}`}>
      {lines.length === 0 && (
        <Remark>{t(isWhole ? `summary.${name}.none` : 'summary.unknown')}</Remark>
      )}
      {lines.map((line) => (
        <PlayerItem
          key={line.playerId}
          {...line}
          detail={abbrevOf(game, line.teamId)}
          figure={figureOf(line)}
        />
      ))}
      {moreTied > 0 && (
        <Remark>
          {t('summary.moreTied', { count: moreTied, figure: figureOf(lines.at(-1)) })}
        </Remark>
      )}
    </Section>
  )
}

function Goalies({ game, goalies }) {
  return (
    <Section title={t('summary.goalies')} testID="summary-goalies">
      {goalies.length === 0 && <Remark>{t('summary.unknown')}</Remark>}
      {goalies.map((line) => (
        <PlayerItem
          key={line.playerId}
          {...line}
          detail={dotted(
            abbrevOf(game, line.teamId),
            savesOnShots(line),
            line.tier && t(`tier.${line.tier}`),
          )}
          figure={t('preview.savePercentage', {
            svPct: savePercentageOrDash(line.tier && line.svPct),
          })}
        />
      ))}
    </Section>
  )
}

function Lists({ game, card }) {
  const navigation = useNavigation()
  const summary = summarize(game, card)
  const warning = useGameWarning(game.id, { showsRows: true })
  const isWhole = !warning && summary.goals.every((goal) => goal.playerId !== null)
  return (
    <>
      <Goals game={game} goals={summary.goals} shootoutWinnerId={summary.shootoutWinnerId} />
      <ThumbButton
        mode="contained-tonal"
        icon="scatter-plot-outline"
        onPress={() => navigation.navigate('Shots', { gameId: game.id })}
      >
        {t('shots.open')}
      </ThumbButton>
      {TOP_LISTS.map((name) => (
        <TopList key={name} game={game} name={name} list={summary[name]} isWhole={isWhole} />
      ))}
      <Goalies game={game} goalies={card.goalies} />
    </>
  )
}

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

export default function SummaryScreen({ route }) {
  const { gameId } = route.params
  return (
    <Screen title={t('summary.title')}>
      <GameWarning gameId={gameId} showsRows />
      <Loaded resource={useSheetCard(gameId)}>{renderSummary}</Loaded>
    </Screen>
  )
}
