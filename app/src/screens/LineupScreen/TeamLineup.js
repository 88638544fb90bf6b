import { hasStarted } from '@hockey/rules'
import { Fragment } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Text } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { PlayerLink, Remark, Section, Subheading } from '../../components'
import { t } from '../../i18n'
import { dotted, slotInWords, spoken } from '../../i18n/phrases'
import { selectTeam } from '../../redux'
import { colors, radius, spacing } from '../../theme'
import { formatMoment } from '../../time'
import { unitsOf } from './units'

/** Three of these fit a 320 px phone. In large text a line wraps rather than break its names. */
const PLACE_WIDTH = 88

function Place({ entry, isStarted }) {
  const { fontScale } = useWindowDimensions()
  const size = { flexGrow: 1, flexBasis: PLACE_WIDTH * fontScale }
  if (!entry.playerId) {
    return (
      <View accessible style={[styles.place, styles.vacant, size]}>
        <Text variant="labelSmall" style={styles.slot}>
          {entry.slot}
        </Text>
        <Text style={[styles.name, styles.slot]}>{t('lineup.vacant')}</Text>
      </View>
    )
  }

  const { playerId, name, number, slot, isProbableStarter } = entry
  const role = isProbableStarter && t(isStarted ? 'lineup.starter' : 'lineup.probableStarter')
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

function Units({ entries, isStarted }) {
  const groups = Object.entries(unitsOf(entries)).filter(([, units]) => units.length > 0)
  return groups.map(([group, units]) => (
    <Fragment key={group}>
      <Subheading>{t(`lineup.${group}`)}</Subheading>
      {units.map((unit, row) => (
        <View key={row} style={styles.unit}>
          {unit.map((entry, place) => (
            <Place key={place} entry={entry} isStarted={isStarted} />
          ))}
        </View>
      ))}
    </Fragment>
  ))
}

export function TeamLineup({ game, teamId, entries, reason }) {
  const team = useSelector((state) => selectTeam(state, teamId))
  const status =
    entries.length === 0
      ? t(`lineup.missing.${reason}.title`)
      : t('lineup.updatedAt', { time: formatMoment(entries[0].updatedAt) })

  return (
    <Section title={team?.name ?? t('clock.undecided')} teamId={teamId} testID={`lineup-${teamId}`}>
      <Remark>{status}</Remark>
      <Units entries={entries} isStarted={hasStarted(game)} />
    </Section>
  )
}

const styles = StyleSheet.create({
  unit: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  place: { paddingHorizontal: 6, paddingVertical: spacing.s },
  vacant: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.row,
    borderColor: colors.divider,
  },
  filled: { backgroundColor: colors.chipBackground },
  slot: { color: colors.mutedText },
  name: { fontSize: 13 },
  starter: { color: colors.liveText },
})
