import { isPlaced, toPlace } from '@hockey/rules'
import { memo, useState } from 'react'
import { StyleSheet } from 'react-native'
import { shallowEqual, useSelector } from 'react-redux'
import { useResource } from '../../api'
import {
  Loaded,
  PillTabs,
  placesInWords,
  Remark,
  Rink,
  RinkLegend,
  Section,
} from '../../components'
import { t } from '../../i18n'
import { sentences } from '../../i18n/phrases'
import { selectEventsOf } from '../../redux'

function HalfRink({ places, remark }) {
  return (
    <>
      <Rink extent="half" places={places} summary={placesInWords(places)} />
      {places.length > 0 && <RinkLegend extent="half" places={places} />}
      {remark && <Remark style={styles.remark}>{remark}</Remark>}
    </>
  )
}

function TonightsPlaces(line) {
  const shots = useSelector((state) => selectEventsOf(state, 'shots', line), shallowEqual)
  const misses = useSelector((state) => selectEventsOf(state, 'misses', line), shallowEqual)
  const places = [...shots, ...misses].filter(isPlaced).map(toPlace)
  const unplaced = shots.filter((shot) => !isPlaced(shot)).length
  const remark =
    unplaced > 0 ? t('rink.unplaced', { count: unplaced }) : places.length === 0 && t('rink.empty')
  return <HalfRink places={places} remark={remark} />
}

function gamesInWords({ games, isComplete }) {
  if (games === 0 && isComplete) return t('whereHeShoots.noGames')
  return sentences(
    games > 0 && t('whereHeShoots.games', { count: games }),
    !isComplete && t('whereHeShoots.incomplete'),
  )
}

function SeasonsPlaces({ playerId }) {
  return (
    <Loaded resource={useResource('playerPlaces', playerId)}>
      {(season) => <HalfRink places={season.places} remark={gamesInWords(season)} />}
    </Loaded>
  )
}

/** A skater's half rink. `gameId` is tonight's game, once it has started and he is in it. */
export const WhereHeShoots = memo(function WhereHeShoots({ playerId, gameId }) {
  const [span, setSpan] = useState('tonight')
  const spans = gameId && (
    <PillTabs
      label={t('whereHeShoots.spans')}
      options={['tonight', 'season'].map((value) => ({
        value,
        label: t(`whereHeShoots.${value}`),
      }))}
      value={span}
      onChange={setSpan}
      style={styles.spans}
    />
  )
  return (
    <Section title={t('whereHeShoots.title')} action={spans} testID="where-he-shoots">
      {gameId && span === 'tonight' ? (
        <TonightsPlaces playerId={playerId} gameId={gameId} />
      ) : (
        <SeasonsPlaces playerId={playerId} />
      )}
    </Section>
  )
})

const styles = StyleSheet.create({
  spans: { width: 164 },
  remark: { textAlign: 'center' },
})
