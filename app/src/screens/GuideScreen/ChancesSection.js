import { formatChance } from '@hockey/rules'
import { StyleSheet, Text } from 'react-native'
import { RecentPips, Remark, Section } from '../../components'
import { t } from '../../i18n'
import { colors } from '../../theme'
import { Sample } from './Definition'

/** From scripts/fitChances.js, as percentages. Run it again whenever the model changes. */
const CHANCES_CHECK = {
  season: '2023-24',
  said: 55,
  happened: 55,
  widestGap: 2,
  belowLastTen: 8,
  belowOnPace: 34,
}
const DROUGHT_CHECK = {
  season: '2023-24',
  short: { shots: 10, forwards: 12.4, defence: 5.6 },
  long: { shots: 30, forwards: 9.1, defence: 5.8 },
}

const SAMPLE = { chance: 0.62, target: 3, recentSog: [4, 3, 1, 5, 3, 2, 6, 3, 0, 4] }

export function ChancesSection() {
  return (
    <Section title={t('chances.title')}>
      <Sample name={t('chances.chance.name')} meaning={t('chances.chance.meaning')}>
        <Text style={styles.chance}>{formatChance(SAMPLE.chance)}</Text>
      </Sample>
      <Sample name={t('chances.pips.name')} meaning={t('chances.pips.meaning')}>
        <RecentPips recentSog={SAMPLE.recentSog} target={SAMPLE.target} />
      </Sample>
      <Remark>{t('chances.method')}</Remark>
      <Remark>{t('chances.record', CHANCES_CHECK)}</Remark>
      <Remark>{t('chances.limits')}</Remark>
    </Section>
  )
}

export function DroughtSection() {
  return (
    <Section title={t('chances.drought.title')}>
      <Remark>{t('chances.drought.verdict')}</Remark>
      <Remark>{t('chances.drought.record', DROUGHT_CHECK)}</Remark>
    </Section>
  )
}

const styles = StyleSheet.create({
  chance: { fontSize: 20, fontWeight: '700', color: colors.text },
})
