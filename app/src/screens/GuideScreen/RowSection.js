import { HatMark, Section, Timeline } from '../../components'
import { t } from '../../i18n'
import { TELLING_MISSES } from '../../i18n/phrases'
import { colors } from '../../theme'
import { cardStyles, CardText, Fact, Figures, SlotChip } from '../GamesScreen/LiveCard'
import { Samples } from './Definition'

const LINE = { gameId: 'guide', playerId: 'guide', sslg: 12 }
const COLORS = { color: colors.text, detailColor: colors.mutedText }

const at = (period, minutes, isGoal = false) => ({ period, periodSeconds: minutes * 60, isGoal })
const TIMELINE = {
  game: { period: 3, periodType: 'REG', type: 'regular' },
  shotsAndGoals: [at(1, 5), at(2, 4), at(3, 10, true)],
  misses: [at(1, 14), at(2, 13)],
}

const fact = (fields) => <Fact line={fields} color={colors.mutedText} />

export function RowSection() {
  const marks = {
    slot: <SlotChip slot="RW1" color={colors.link} />,
    figures: <Figures line={LINE} mainName="sog" main={4} {...COLORS} />,
    expected: <Figures line={LINE} mainName="expected" main="3.4" {...COLORS} />,
    form: <CardText style={cardStyles.muted}>{t('card.form', { average: '4.7' })}</CardText>,
    timeline: <Timeline {...TIMELINE} width={104} />,
    hat: <HatMark line={{ ...LINE, goals: 2 }} />,
    hatTrick: <HatMark line={{ ...LINE, goals: 3 }} />,
    attempts: fact({ attempts: 7 }),
    inBox: fact({ status: 'inBox' }),
    ejected: fact({ status: 'ejected' }),
  }
  return (
    <Section title={t('guide.row.title')}>
      <Samples group="row" marks={marks} values={{ misses: TELLING_MISSES }} />
    </Section>
  )
}
