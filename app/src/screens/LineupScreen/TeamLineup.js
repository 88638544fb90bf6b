import { Fragment } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Text } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { PlayerLink, Remark, Section, Subheading } from '../../components'
import { t } from '../../i18n'
import { dotted, slotInWords, spoken } from '../../i18n/phrases'
import { selectTeam } from '../../redux'
import { colors, spacing } from '../../theme'
import { formatMoment } from '../../time'
import { unitsOf } from './units'

/** Three of these fit a 320 px phone. In large text a line wraps rather than break its names. */
const PLACE_WIDTH = 88

function Place({ entry }) {
  const { fontScale } = useWindowDimensions()
  const size = { flexGrow: 1, flexBasis: PLACE_WIDTH * fontScale }
  if (!entry) return <View style={[styles.place, size]} />

  const { playerId, name, number, slot, isProbableStarter } = entry
  const role = isProbableStarter && t('lineup.probableStarter')
  return (
    <PlayerLink
      playerId={playerId}
      label={spoken(name, slotInWords(slot), role)}
      style={[styles.place, styles.filled, size]}
    >
      <Text variant="labelSmall" style={styles.slot}>
        {dotted(slot, number !== null && t('player.number', { number }))}
      </Text>
      <Text style={styles.name}>{name}</Text>
      {role && (
        <Text variant="labelSmall" style={styles.starter}>
          {role}
        </Text>
      )}
    </PlayerLink>
  )
}

function Units({ entries }) {
  const groups = Object.entries(unitsOf(entries)).filter(([, units]) => units.length > 0)
  return groups.map(([group, units]) => (
    <Fragment key={group}>
      <Subheading>{t(`lineup.${group}`)}</Subheading>
      {units.map((unit, row) => (
        <View key={row} style={styles.unit}>
          {unit.map((entry, place) => (
            <Place key={place} entry={entry} />
          ))}
        </View>
      ))}
    </Fragment>
  ))
}

export function TeamLineup({ teamId, entries }) {
  const team = useSelector((state) => selectTeam(state, teamId))
  const status =
    entries.length === 0
      ? t('lineup.notReleased')
      : t('lineup.updatedAt', { time: formatMoment(entries[0].updatedAt) })

  return (
    <Section title={team?.name ?? t('clock.undecided')} teamId={teamId} testID={`lineup-${teamId}`}>
      <Remark>{status}</Remark>
      <Units entries={entries} />
    </Section>
  )
}

const styles = StyleSheet.create({
  unit: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  place: { paddingHorizontal: 6 },
  filled: { paddingVertical: spacing.s, backgroundColor: colors.chipBackground },
  slot: { color: colors.mutedText },
  name: { fontSize: 13 },
  starter: { color: colors.liveText },
})
