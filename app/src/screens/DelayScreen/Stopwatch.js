import { LONGEST_DELAY, roundDelay } from '@hockey/rules'
import { useState } from 'react'
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { useClockReading } from '../../api'
import { ThumbButton } from '../../components'
import { t } from '../../i18n'
import { clockAndPeriod } from '../../i18n/phrases'
import { selectClockOffset, selectDelay } from '../../redux'
import { colors, pressedStyle, radius, spacing, tabular } from '../../theme'

/** Time enough for a new reading to reach the phone, and for the fan to look up and tap. */
const FRESH_SECONDS = 8

function Message({ text, isWaiting }) {
  return (
    <View style={styles.panel}>
      {isWaiting && <ActivityIndicator color={colors.link} aria-hidden />}
      <Text variant="bodyMedium" aria-live="polite" style={styles.message}>
        {text}
      </Text>
    </View>
  )
}

/** Times how long after the server had a reading of the clock the fan's TV reaches it. */
function Measuring({ gameId, onDone }) {
  const { reading, isFailing, skip } = useClockReading(gameId)
  const clockOffset = useSelector(selectClockOffset)
  if (!reading)
    return <Message isWaiting text={t(`delay.clock.${isFailing ? 'failing' : 'waiting'}`)} />

  const secondsHeld = () => (Date.now() + clockOffset - Date.parse(reading.heldSince)) / 1000
  return (
    <>
      <Pressable
        role="button"
        testID="delay-tap"
        onPress={() => onDone(secondsHeld())}
        style={({ pressed }) => [styles.panel, styles.button, pressed && pressedStyle]}
      >
        <Text variant="titleMedium" style={styles.onButton}>
          {t('delay.clock.tap')}
        </Text>
        <Text variant="headlineMedium" style={[styles.onButton, styles.reading]}>
          {clockAndPeriod(reading)}
        </Text>
      </Pressable>
      <ThumbButton onPress={() => (secondsHeld() <= FRESH_SECONDS ? onDone(0) : skip())}>
        {t('delay.clock.past')}
      </ThumbButton>
    </>
  )
}

function outcomeOf(measured) {
  if (measured > LONGEST_DELAY) return 'longest'
  return measured > 0 ? 'matched' : 'needless'
}

export function Stopwatch({ gameId, onMeasured }) {
  const seconds = useSelector(selectDelay)
  const [measured, setMeasured] = useState(null)

  function finish(value) {
    setMeasured(value)
    onMeasured(roundDelay(value))
  }

  if (measured === null || roundDelay(measured) !== seconds)
    return <Measuring gameId={gameId} onDone={finish} />
  return (
    <>
      <Message text={t(`delay.clock.${outcomeOf(measured)}`, { seconds })} />
      <ThumbButton onPress={() => setMeasured(null)}>{t('delay.clock.again')}</ThumbButton>
    </>
  )
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 96,
    padding: spacing.m,
    borderRadius: radius.card,
    backgroundColor: colors.chipBackground,
  },
  message: { textAlign: 'center' },
  button: { backgroundColor: colors.stopwatchFill },
  onButton: { textAlign: 'center', color: colors.stopwatchInk },
  reading: { ...tabular, fontWeight: '700' },
})
