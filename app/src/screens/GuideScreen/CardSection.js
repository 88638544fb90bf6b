import { STALE_AFTER_MS } from '@hockey/rules'
import { StyleSheet, View } from 'react-native'
import { Section, TeamBadge, WarningMark } from '../../components'
import { t } from '../../i18n'
import { Badges, cardStyles, CardText, GameClock, GoalLine, HotChip } from '../GamesScreen/LiveCard'
import { Samples } from './Definition'

const GAME = {
  id: 'guide',
  state: 'live',
  period: 2,
  clock: '12:24',
  homeId: 'home',
  homeAbbrev: 'TOR',
  lastGoal: { teamId: 'home', name: null },
}
const TWO_MEN_UP = { ...GAME, ppTeamId: 'home', ppStrength: '5-on-3', ppSecondsLeft: 120 }
const RECORD = '26-15-8'

function Team({ detail }) {
  return (
    <>
      <TeamBadge abbrev={GAME.homeAbbrev} size="medium" />
      <CardText style={cardStyles.muted}>{detail}</CardText>
    </>
  )
}

const warningOf = (kind) => (
  <WarningMark
    testID={null}
    numberOfLines={2}
    warning={{ kind, since: new Date().setHours(19, 42), minutes: 3 }}
  />
)

export function CardSection() {
  const marks = {
    shots: <Team detail={t('tally.teamSog', { count: 24 })} />,
    record: <Team detail={RECORD} />,
    clock: <GameClock game={GAME} isLive isInline />,
    powerPlay: <Badges game={TWO_MEN_UP} teamId="home" isRepeat />,
    emptyNet: <Badges game={{ ...GAME, emptyNetTeamId: 'home' }} teamId="home" isRepeat />,
    chip: <HotChip player={{ name: t('guide.card.surname'), sog: 4, heat: 'hot' }} />,
    goal: (
      <View style={styles.goal}>
        <GoalLine game={GAME} />
      </View>
    ),
    stale: warningOf('stale'),
    overdue: warningOf('overdue'),
    behind: warningOf('behind'),
    oldRows: warningOf('oldRows'),
  }
  return (
    <Section title={t('guide.card.title')}>
      <Samples group="card" marks={marks} values={{ seconds: STALE_AFTER_MS / 1000 }} />
    </Section>
  )
}

const styles = StyleSheet.create({ goal: { flex: 1, flexDirection: 'row', minHeight: 24 } })
