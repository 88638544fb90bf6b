import { distanceToNet, isPlaced } from '@hockey/rules'
import { useState } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import {
  placesInWords,
  PlayerItem,
  Remark,
  Rink,
  RinkLegend,
  TeamBadge,
  ThumbIconButton,
  useMatchupColors,
} from '../../components'
import { t } from '../../i18n'
import { abbrevOf, dotted, periodName, sentences } from '../../i18n/phrases'
import { colors, radius, spacing, tabular } from '../../theme'
import { formatCountdown } from '../../time'
import { placedAttempts } from './figures'

function PickedShot({ shot, card }) {
  const shooter = [...card.skaters, ...card.goalies].find(
    ({ playerId }) => playerId === shot.playerId,
  )
  return (
    <PlayerItem
      playerId={shooter?.playerId}
      teamId={shot.teamId}
      name={shooter?.name ?? t('shots.unnamed')}
      detail={dotted(
        t(`shots.outcome.${shot.kind}`),
        t('shots.moment', { period: periodName(shot), time: formatCountdown(shot.periodSeconds) }),
        t('shots.distance', { count: Math.round(distanceToNet(shot)) }),
      )}
    />
  )
}

function EndLabel({ game, side }) {
  const sog = game[`${side}Sog`]
  return (
    <View style={[styles.end, side === 'home' && styles.homeEnd]}>
      <TeamBadge abbrev={game[`${side}Abbrev`]} size="medium" />
      {sog !== null && <Text style={styles.sog}>{t('tally.teamSog', { count: sog })}</Text>}
    </View>
  )
}

/** The shots of `teamIds` on a rink. The arrows reach a mark that a thumb or a screen reader cannot. */
export function ShotMap({ game, card, teamIds }) {
  const [pickedId, setPickedId] = useState()
  const { away, home } = useMatchupColors(game)
  const isShown = ({ teamId }) => teamIds.includes(teamId)
  const extent = teamIds.length === 1 ? 'half' : 'full'
  const atItsEnd = (place) =>
    place.teamId === game.awayId
      ? { ...place, isTurned: true, color: away }
      : { ...place, color: home }
  const shown = placedAttempts(card).filter(isShown)
  const places = extent === 'full' ? shown.map(atItsEnd) : shown
  const unplaced = card.shots.filter((shot) => isShown(shot) && !isPlaced(shot)).length
  const index = places.findIndex(({ id }) => id === pickedId)
  const pick = (place) => setPickedId(place?.id)
  const summaryOf = (teamId) =>
    t('shots.teamSummary', {
      team: abbrevOf(game, teamId),
      summary: placesInWords(places.filter((place) => place.teamId === teamId)),
    })

  return (
    <View style={styles.card}>
      {extent === 'full' && (
        <View style={styles.line}>
          <EndLabel game={game} side="away" />
          <EndLabel game={game} side="home" />
        </View>
      )}
      <Rink
        extent={extent}
        places={places}
        summary={sentences(...teamIds.map(summaryOf))}
        picked={places[index]}
        onPick={pick}
      />
      {places.length > 0 && <RinkLegend extent={extent} places={places} />}
      {unplaced > 0 && <Remark>{t('rink.unplaced', { count: unplaced })}</Remark>}
      {places.length > 0 && (
        <View style={[styles.line, styles.caption]}>
          <View testID="picked-shot" aria-live="polite" style={styles.picked}>
            {index < 0 ? (
              <Remark>{t('shots.hint')}</Remark>
            ) : (
              <PickedShot shot={places[index]} card={card} />
            )}
          </View>
          <ThumbIconButton
            icon="chevron-left"
            label={t('shots.previous')}
            onPress={() => pick(places.at(Math.max(index, 0) - 1))}
          />
          <ThumbIconButton
            icon="chevron-right"
            label={t('shots.next')}
            onPress={() => pick(places[(index + 1) % places.length])}
          />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.s,
    padding: spacing.m,
    borderRadius: radius.card,
    backgroundColor: colors.cardBackground,
  },
  line: { flexDirection: 'row', alignItems: 'center' },
  end: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  homeEnd: { flexDirection: 'row-reverse' },
  sog: { ...tabular, fontSize: 13, color: colors.mutedText },
  caption: {
    paddingTop: spacing.s,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  picked: { flex: 1 },
})
