import { useMemo } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import { useResource } from '../../api'
import { EmptyState, GameWarning, Loaded, Notice, PillTabs } from '../../components'
import { t } from '../../i18n'
import { colors, spacing } from '../../theme'
import { DayKnown, useGameIds } from './day'
import { Ranking } from './Ranking'
import { UpcomingRow } from './UpcomingRow'

const TARGETS = [2, 3, 4, 5]

const isScheduled = (game) => game.state === 'scheduled'

function TargetChoice({ target, onChange }) {
  const options = TARGETS.map((value) => ({
    value,
    label: t('leaders.target', { target: value }),
    spokenLabel: t('leaders.targetInWords', { target: value }),
  }))
  return (
    <View style={styles.choice}>
      <Text maxFontSizeMultiplier={1} style={styles.words}>
        {t('leaders.chanceOf')}
      </Text>
      <PillTabs
        options={options}
        value={target}
        onChange={onChange}
        label={t('leaders.targets')}
        style={styles.targets}
      />
      <Text maxFontSizeMultiplier={1} style={styles.words} aria-hidden>
        {t('leaders.shots')}
      </Text>
    </View>
  )
}

function Shooters({ reply: { leaders, isComplete }, gameIds, target, onTargetChange }) {
  // A game that has begun leaves at once, before the reply has been read again.
  const lines = useMemo(
    () => leaders.filter((line) => gameIds.includes(line.gameId)),
    [leaders, gameIds],
  )
  if (lines.length === 0) {
    return (
      <EmptyState
        icon="progress-download"
        title={t('leaders.noChances')}
        body={t('leaders.noChancesHint')}
      />
    )
  }
  return (
    <>
      {!isComplete && <Notice icon="progress-download" text={t('leaders.someChances')} />}
      <TargetChoice target={target} onChange={onTargetChange} />
      <Ranking lines={lines} Row={UpcomingRow} target={target} />
    </>
  )
}

export function Upcoming({ date, ...choice }) {
  const gameIds = useGameIds(date, isScheduled)
  const resource = useResource('upcomingLeaders', date)
  return (
    <DayKnown date={date}>
      <GameWarning gameIds={gameIds} />
      {gameIds.length === 0 ? (
        <EmptyState
          icon="podium"
          title={t('leaders.noneToCome')}
          body={t('leaders.noneToComeHint')}
        />
      ) : (
        <Loaded resource={resource}>
          {(reply) => <Shooters reply={reply} gameIds={gameIds} {...choice} />}
        </Loaded>
      )}
    </DayKnown>
  )
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.m,
  },
  targets: { flex: 1 },
  words: { fontSize: 12, color: colors.mutedText },
})
