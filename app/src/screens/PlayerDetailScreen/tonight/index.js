import { forecastShots, hasStarted } from '@hockey/rules'
import { StyleSheet, Text, View } from 'react-native'
import { useSelector } from 'react-redux'
import { HeatFrame, HeatLabel, useGameWarning } from '../../../components'
import { t } from '../../../i18n'
import {
  dotted,
  gameInBrief,
  gameStatus,
  savePercentageOrDash,
  sideOf,
  versus,
} from '../../../i18n/phrases'
import { selectToday } from '../../../redux'
import { colors, radius, spacing, tabular } from '../../../theme'
import { GoalieFigures, SkaterFigures } from './LiveFigures'
import { Targets } from './Targets'

export { useTonight } from './useTonight'

function Tier({ line: { tier, svPct } }) {
  if (!tier) return null
  return (
    <Text style={[styles.tier, { color: colors[`${tier}Tier`] }]}>
      {dotted(savePercentageOrDash(svPct), t(`tier.${tier}`))}
    </Text>
  )
}

/** While his figures are in doubt, or the last plays are due, a tick stands and a chance does not. */
function chancesOf(game, line, isInDoubt) {
  const { atLeast } = forecastShots(game, line)
  return isInDoubt || game.state === 'final'
    ? atLeast.map((chance) => (chance === 1 ? 1 : null))
    : atLeast
}

function Playing({ game, line, isGoalie, isInDoubt }) {
  const title = t('tonight.title', { matchup: versus(sideOf(game, line.teamId)) })
  const [own, other] = line.teamId === game.homeId ? ['home', 'away'] : ['away', 'home']
  const score = t('tonight.score', { own: game[`${own}Score`], other: game[`${other}Score`] })
  return (
    <>
      <View style={styles.top}>
        <Text style={styles.when} aria-label={dotted(title, gameInBrief(game), gameStatus(game))}>
          {dotted(title, score, gameStatus(game))}
        </Text>
        {line.status && <Text style={styles.status}>{t(`card.status.${line.status}`)}</Text>}
        {isGoalie ? <Tier line={line} /> : <HeatLabel heat={line.heat} size={14} />}
      </View>
      {isGoalie ? (
        <GoalieFigures line={line} />
      ) : (
        <SkaterFigures game={game} line={line} isInDoubt={isInDoubt} />
      )}
    </>
  )
}

function outlookOf(game, line) {
  if (game.state === 'postponed') return t('clock.postponedInFull')
  if (line.presence === 'out') return t('tonight.out')
  if (line.presence === 'dressed') return t('tally.shots', { count: line.sog })
  if (hasStarted(game)) return t('tonight.uncounted')
  if (line.presence === 'unlisted') return t('tonight.unlisted')
  const { expectedSog } = forecastShots(game, line)
  if (expectedSog === null) return t('tonight.noChancesYet')
  return t('tonight.expected', { shots: expectedSog.toFixed(1) })
}

/** His game when it has no row for him: it is still to come, or he is not in it. */
function Waiting({ game, line }) {
  const isToday = useSelector(selectToday) === game.date
  const matchup = versus(sideOf(game, line.teamId))
  return (
    <>
      <View style={styles.top}>
        <Text style={styles.title}>
          {t(isToday ? 'tonight.title' : 'tonight.tomorrow', { matchup })}
        </Text>
        <Text style={styles.title}>{gameStatus(game)}</Text>
      </View>
      <Text style={styles.when}>{outlookOf(game, line)}</Text>
    </>
  )
}

/** The page's first card: his game, as `useTonight` gives it, and a skater's targets. */
export function Tonight({ player, isGoalie, game, row, line }) {
  const isInDoubt = useGameWarning(game?.id, { showsRows: Boolean(row) }) !== null
  if (isGoalie && !row) return null
  const forecastLine = row ?? (line?.sog === null ? null : line)

  return (
    <HeatFrame heat={row?.heat} style={styles.card} testID={row ? 'tonight' : 'next-game'}>
      {row && <Playing game={game} line={row} isGoalie={isGoalie} isInDoubt={isInDoubt} />}
      {!row && line && <Waiting game={game} line={line} />}
      {!row && !line && (
        <>
          <Text style={styles.title}>{t('tonight.targets')}</Text>
          <Text style={styles.when}>{t('tonight.noGame')}</Text>
        </>
      )}
      {!isGoalie && (
        <Targets
          player={player}
          atLeast={forecastLine && chancesOf(game, forecastLine, isInDoubt)}
        />
      )}
    </HeatFrame>
  )
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    padding: spacing.m,
    borderRadius: radius.card,
    backgroundColor: colors.cardBackground,
  },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.s,
  },
  title: { ...tabular, fontSize: 16, lineHeight: 22, fontWeight: '600', color: colors.text },
  when: { ...tabular, fontSize: 13, lineHeight: 18, color: colors.textOnHeat },
  status: { fontSize: 13, fontWeight: '700', color: colors.staleText },
  tier: { ...tabular, fontSize: 14, fontWeight: '500' },
})
