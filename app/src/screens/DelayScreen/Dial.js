import { DELAY_STEP, LONGEST_DELAY } from '@hockey/rules'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { PillTabs, Remark, Section, ThumbIconButton } from '../../components'
import { t } from '../../i18n'
import { selectDelay } from '../../redux'
import { colors, spacing, tabular } from '../../theme'

const PRESETS = [0, 15, 30, 45, 60, 90]

const inBrief = (seconds) => t(seconds > 0 ? 'delay.seconds' : 'delay.off', { seconds })
const inWords = (seconds) => t(seconds > 0 ? 'delay.spokenSeconds' : 'delay.off', { seconds })

const toOption = (value) => ({
  value,
  label: inBrief(value),
  spokenLabel: inWords(value),
  testID: `delay-${value}`,
})

/** The delay, with a step either way and the common ones below. */
export function Dial({ onChange }) {
  const delay = useSelector(selectDelay)
  const step = (name, icon, next) => (
    <ThumbIconButton
      icon={icon}
      size={36}
      iconColor={colors.link}
      label={t(`delay.${name}`, { seconds: DELAY_STEP })}
      disabled={next < 0 || next > LONGEST_DELAY}
      onPress={() => onChange(next)}
    />
  )

  return (
    <Section title={t('delay.heading')}>
      <Remark>{t('delay.about')}</Remark>
      <View style={styles.dial}>
        {step('shorter', 'minus-circle-outline', delay - DELAY_STEP)}
        <Text
          variant="displayMedium"
          testID="delay-value"
          aria-live="polite"
          aria-label={inWords(delay)}
          maxFontSizeMultiplier={1.2}
          style={styles.value}
        >
          {inBrief(delay)}
        </Text>
        {step('longer', 'plus-circle-outline', delay + DELAY_STEP)}
      </View>
      <Text variant="bodyMedium" style={styles.words}>
        {t(delay > 0 ? 'delay.whileOn' : 'delay.whileOff')}
      </Text>
      <PillTabs
        label={t('delay.presets')}
        options={PRESETS.map(toOption)}
        value={delay}
        onChange={onChange}
        style={styles.presets}
      />
    </Section>
  )
}

const styles = StyleSheet.create({
  words: { textAlign: 'center', color: colors.mutedText },
  dial: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.s },
  presets: { marginHorizontal: -spacing.xs },
  // As wide as the longest delay, so that the buttons stay under the thumb.
  value: { ...tabular, minWidth: 148, textAlign: 'center', fontWeight: '700' },
})
