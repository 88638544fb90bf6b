import { hasStarted } from '@hockey/rules'
import { useDeferredValue, useState } from 'react'
import { useSelector } from 'react-redux'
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
  useSheetCard,
} from '../../components'
import { t } from '../../i18n'
import { abbrevOf, dotted } from '../../i18n/phrases'
import { selectIsKnownShotless } from '../../redux'
import { shootersOf } from './figures'
import { PeriodTable } from './PeriodTable'
import { ShotMap } from './ShotMap'

const BOTH = 'both'

function Shooters({ game, card, shown }) {
  const isShotless = useSelector((state) => selectIsKnownShotless(state, game.id))
  const everyone = shootersOf(card)
  const shooters = everyone.filter(({ teamId }) => shown === BOTH || teamId === shown)
  return (
    <Section title={t('shots.shooters')} testID="shots-shooters">
      {shooters.length === 0 && (
        <Remark>{t(isShotless || everyone.length > 0 ? 'shots.none' : 'shots.unknown')}</Remark>
      )}
      {shooters.map(({ playerId, teamId, name, sog, goals, attempts }) => (
        <PlayerItem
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

function GameShots({ game, card }) {
  const [shown, setShown] = useState(BOTH)
  // A tap is answered with the rink, and the long list follows.
  const listed = useDeferredValue(shown, null)
  const teamIds = [game.awayId, game.homeId]
  const [away, home] = teamIds.map((value) => ({ value, label: abbrevOf(game, value) }))
  return (
    <>
      <PillTabs
        label={t('shots.teams')}
        options={[away, { value: BOTH, label: t('shots.both') }, home]}
        value={shown}
        onChange={setShown}
      />
      <ShotMap game={game} card={card} teamIds={shown === BOTH ? teamIds : [shown]} />
      {card.skaters.length > 0 && <PeriodTable game={game} card={card} />}
      {listed && <Shooters game={game} card={card} shown={listed} />}
    </>
  )
}

const renderShots = ({ game, ...card }) => (
  <Sections>
    <GameHeading game={game} />
    {hasStarted(game) ? (
      <GameShots game={game} card={card} />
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
