import { forecastShots, hasStarted } from '@hockey/rules'
import { memo } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import { shallowEqual, useSelector } from 'react-redux'
import { HeatFrame, HeatLabel } from '../../../components'
import { t } from '../../../i18n'
import {
  dotted,
  gameInBrief,
  gameStatus,
  savePercentageOrDash,
  scoreFor,
  sideOf,
  skaterTally,
  versus,
} from '../../../i18n/phrases'
import { warningInBrief } from '../../../i18n/warnings'
import {
  resourceKey,
  selectDay,
  selectGameWarning,
  selectIsHeldUp,
  selectLineWarning,
  selectPlayerGames,
  selectPlayerSeason,
  selectToday,
} from '../../../redux'
import { colors, radius, spacing, tabular } from '../../../theme'
import { GoalieFigures, SkaterFigures } from './LiveFigures'
import { Targets } from './Targets'
import { selectTeamIdOf } from './useTonight'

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

/** An old count stands beside its own time, and not beside the game's clock. */
const momentOf = (game, warning) =>
  warning?.kind === 'oldRows' ? warningInBrief(warning) : gameStatus(game)

function Playing({ game, line, isGoalie, warning }) {
  const title = t('tonight.title', { matchup: versus(sideOf(game, line.teamId)) })
  const moment = momentOf(game, warning)
  return (
    <>
      <View style={styles.top}>
        <Text style={styles.when} aria-label={dotted(title, gameInBrief(game), moment)}>
          {dotted(title, scoreFor(game, line.teamId), moment)}
        </Text>
        {line.status && <Text style={styles.status}>{t(`card.status.${line.status}`)}</Text>}
        {isGoalie ? <Tier line={line} /> : <HeatLabel heat={line.heat} size={14} />}
      </View>
      {isGoalie ? (
        <GoalieFigures line={line} />
      ) : (
        <SkaterFigures game={game} line={line} isInDoubt={warning !== null} />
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

/** Why a skater has no line, as a key of `tonight`. */
function selectWhyNoLine(state, playerId, game) {
  const isKnown = selectPlayerGames(state, playerId) && selectDay(state, selectToday(state))
  if (isKnown && !game) return 'noGame'
  return selectIsHeldUp(state, resourceKey('playerGames', playerId)) ? 'unread' : 'awaited'
}

const selectTodaysEntry = (state, playerId) =>
  selectPlayerSeason(state, playerId)?.log.find(({ date }) => date === selectToday(state))

function Outlook({ playerId, game, line }) {
  const whyNoLine = useSelector((state) => selectWhyNoLine(state, playerId, game))
  const played = useSelector((state) => !game && selectTodaysEntry(state, playerId))
  const withoutLine = played
    ? t('tonight.played', { matchup: versus(played), tally: skaterTally(played) })
    : t(`tonight.${whyNoLine}`)
  return <Text style={styles.when}>{line ? outlookOf(game, line) : withoutLine}</Text>
}

/** His game when it has no row for him: it is still to come, or he is not in it. */
function Fixture({ playerId, game, line, warning }) {
  const isToday = useSelector(selectToday) === game.date
  const teamId = useSelector((state) => line?.teamId ?? selectTeamIdOf(state, playerId))
  const matchup = versus(sideOf(game, teamId))
  return (
    <View style={styles.top}>
      <Text style={styles.title}>
        {t(isToday ? 'tonight.title' : 'tonight.tomorrow', { matchup })}
      </Text>
      <Text style={styles.title}>{momentOf(game, warning)}</Text>
    </View>
  )
}

/** The page's first card: his game, as `useTonight` gives it, and a skater's targets. */
export const Tonight = memo(function Tonight({ player, isGoalie, game, row, line }) {
  const { playerId } = player
  const warning = useSelector(
    (state) =>
      line
        ? selectLineWarning(state, playerId, line)
        : selectGameWarning(state, game?.id, { showsRows: Boolean(row), isInPlace: true }),
    shallowEqual,
  )
  if (isGoalie && !game) return null
  const forecastLine = row ?? (line?.sog === null ? null : line)

  return (
    <HeatFrame heat={row?.heat} style={styles.card} testID={row ? 'tonight' : 'next-game'}>
      {row && <Playing game={game} line={row} isGoalie={isGoalie} warning={warning} />}
      {!row && game && <Fixture playerId={playerId} game={game} line={line} warning={warning} />}
      {!game && <Text style={styles.title}>{t('tonight.targets')}</Text>}
      {!row && !isGoalie && <Outlook playerId={playerId} game={game} line={line} />}
      {!isGoalie && (
        <Targets
          player={player}
          atLeast={forecastLine && chancesOf(game, forecastLine, warning !== null)}
        />
      )}
    </HeatFrame>
  )
})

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
