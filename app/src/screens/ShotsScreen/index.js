import { hasStarted } from '@hockey/rules'
import { memo, useDeferredValue, useState } from 'react'
import {
  EmptyState,
  GameHeading,
  GameWarning,
  Loaded,
  PillTabs,
  PlayerItem,
  Remark,
  Screen,
  Section,
  Sections,
  useGameWarning,
  useSheetCard,
} from '../../components'
import { t } from '../../i18n'
import { abbrevOf, dotted } from '../../i18n/phrases'
import { useGameFields } from '../GamesScreen/LiveCard'
import { areShotless, shootersOf } from './figures'
import { PeriodTable } from './PeriodTable'
import { ShotMap } from './ShotMap'

const BOTH = 'both'
const GAME_FIELDS = [
  'id',
  'period',
  'periodType',
  ...['Id', 'Abbrev', 'Sog', 'Score'].flatMap((field) => [`away${field}`, `home${field}`]),
]

const teamIdsOf = (game, shown) => (shown === BOTH ? [game.awayId, game.homeId] : [shown])

const Shooter = memo(PlayerItem)

function NoShooters({ game, teamIds }) {
  const warning = useGameWarning(game.id)
  return (
    <Remark>{t(!warning && areShotless(game, teamIds) ? 'shots.none' : 'shots.unknown')}</Remark>
  )
}

function Shooters({ game, card, teamIds }) {
  const shooters = shootersOf(card).filter(({ teamId }) => teamIds.includes(teamId))
  return (
    <Section title={t('shots.shooters')} testID="shots-shooters">
      {shooters.length === 0 && <NoShooters game={game} teamIds={teamIds} />}
      {shooters.map(({ playerId, teamId, name, sog, goals, attempts }) => (
        <Shooter
          key={playerId}
          playerId={playerId}
          teamId={teamId}
          name={name}
          detail={dotted(
            abbrevOf(game, teamId),
            goals > 0 && t('tally.goals', { count: goals }),
            attempts !== null && t('tally.attempts', { count: attempts }),
          )}
          figure={t('tally.shots', { count: sog })}
        />
      ))}
    </Section>
  )
}

/** It takes the card's lists one by one, so that a push which changes none does not draw it. */
const GameShots = memo(function GameShots({ gameId, ...card }) {
  const game = useGameFields(gameId, GAME_FIELDS)
  const [shown, setShown] = useState(BOTH)
  // A tap is answered with the rink, and the long list follows.
  const listed = useDeferredValue(shown, null)
  const [away, home] = teamIdsOf(game, BOTH).map((value) => ({
    value,
    label: abbrevOf(game, value),
  }))
  return (
    <>
      <PillTabs
        label={t('shots.teams')}
        options={[away, { value: BOTH, label: t('shots.both') }, home]}
        value={shown}
        onChange={setShown}
      />
      <ShotMap game={game} card={card} teamIds={teamIdsOf(game, shown)} />
      {card.skaters.length > 0 && <PeriodTable game={game} card={card} />}
      {listed && <Shooters game={game} card={card} teamIds={teamIdsOf(game, listed)} />}
    </>
  )
})

const renderShots = ({ game, skaters, goalies, shots, goals, misses }) => (
  <Sections>
    <GameHeading game={game} />
    {hasStarted(game) ? (
      <GameShots gameId={game.id} {...{ skaters, goalies, shots, goals, misses }} />
    ) : (
      <EmptyState title={t('shots.notStarted')} body={t('shots.notStartedHint')} />
    )}
  </Sections>
)

export default function ShotsScreen({ route }) {
  const { gameId } = route.params
  return (
    <Screen title={t('shots.title')}>
      <GameWarning gameId={gameId} showsRows />
      <Loaded resource={useSheetCard(gameId)}>{renderShots}</Loaded>
    </Screen>
  )
}
