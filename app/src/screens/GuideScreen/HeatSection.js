import {
  AVERAGE_SOG,
  FORM_GAMES,
  FORM_WEIGHT,
  formBonus,
  HEAT_LEVELS,
  heatLevel,
  heatScore,
} from '@hockey/rules'
import { StyleSheet } from 'react-native'
import { Text } from 'react-native-paper'
import { HeatFrame, HeatLabel, Remark, Section } from '../../components'
import { t } from '../../i18n'
import { spacing } from '../../theme'

const EXAMPLE = { sog: 3, average: 5 }

export function HeatSection() {
  const { sog, average } = EXAMPLE
  return (
    <Section title={t('guide.heat.title')}>
      <Remark>{t('guide.heat.intro')}</Remark>
      {HEAT_LEVELS.map(({ level, from }) => (
        <HeatFrame key={level} heat={level} style={styles.level} accessible>
          <HeatLabel heat={level} size={14} />
          <Text variant="bodyMedium">{t('guide.heat.from', { from })}</Text>
        </HeatFrame>
      ))}
      <Remark>
        {t('guide.heat.form', { weight: FORM_WEIGHT, games: FORM_GAMES, average: AVERAGE_SOG })}
      </Remark>
      <Remark>
        {t('guide.heat.example', {
          ...EXAMPLE,
          bonus: formBonus(average),
          score: heatScore(sog, average),
          level: t(`heat.${heatLevel(sog, average)}`),
        })}
      </Remark>
    </Section>
  )
}

const styles = StyleSheet.create({
  level: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.m,
  },
})
