import { placesInWords, Remark, Rink, RinkLegend, Section } from '../../components'
import { t } from '../../i18n'

const PLACES = [
  { x: 80, y: 6, kind: 'goal' },
  { x: 68, y: -15, kind: 'shot' },
  { x: 40, y: 10, kind: 'shot' },
  { x: 62, y: 26, kind: 'miss' },
]

export function RinkSection() {
  return (
    <Section title={t('guide.rink.title')}>
      <Remark>{t('guide.rink.intro')}</Remark>
      <Rink extent="half" places={PLACES} summary={placesInWords(PLACES)} />
      <RinkLegend extent="half" places={PLACES} />
    </Section>
  )
}
