// A key changes every row in sight. So a row stands for a rank, and only what is inside it follows
// the search: the list's cell is not drawn again.
import { createContext, memo, useContext, useDeferredValue } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import { useSelector } from 'react-redux'
import { FollowButton, NameWithTeam, PlayerLink, useIsNarrow } from '../../components'
import { t } from '../../i18n'
import { playerInBrief, spoken } from '../../i18n/phrases'
import { selectTeam } from '../../redux'
import { colors, radius, spacing, tabular, TOUCH_TARGET } from '../../theme'

const FIGURE_SCALE = 1.2

/** About as many rows as show above the keyboard. The rest follow a key just after these. */
const TOP_ROWS = 5

const TopMatches = createContext([])
const LowerMatches = createContext([])

export function MatchesProvider({ matches, children }) {
  const lateMatches = useDeferredValue(matches)
  return (
    <TopMatches value={matches}>
      <LowerMatches value={lateMatches}>{children}</LowerMatches>
    </TopMatches>
  )
}

export const MatchHeadings = memo(function MatchHeadings() {
  const heading = (text, column) => (
    <Text maxFontSizeMultiplier={FIGURE_SCALE} style={[styles.heading, column]}>
      {t(text)}
    </Text>
  )
  return (
    <View style={styles.headings} aria-hidden>
      {heading('figure.player', styles.names)}
      {heading('players.column.shots')}
      {heading('players.column.points', styles.points)}
    </View>
  )
})

const Match = memo(function Match({ player }) {
  const { id, name, position, firstTarget, sogPerGame, points = null } = player
  const team = useSelector((state) => selectTeam(state, player.teamId))
  const detail = playerInBrief(player, team)
  const isGoalie = position === 'G'
  const shots = isGoalie ? undefined : sogPerGame?.toFixed(1)
  const label = spoken(
    name,
    detail,
    shots && t('players.shotsAGame', { shots }),
    points !== null && t('players.points', { count: points }),
  )
  const isNarrow = useIsNarrow()

  return (
    <View style={[styles.row, isGoalie && styles.withoutStar]}>
      <PlayerLink playerId={id} label={label} style={styles.link}>
        <View style={styles.names}>
          <NameWithTeam testID={`player-${id}`} name={name} abbrev={team?.abbrev} />
          <Text style={styles.detail}>{isNarrow ? playerInBrief(player) : detail}</Text>
        </View>
        <Text maxFontSizeMultiplier={FIGURE_SCALE} style={styles.figure}>
          {shots ?? t('unknown.figure')}
        </Text>
        <Text maxFontSizeMultiplier={FIGURE_SCALE} style={[styles.figure, styles.points]}>
          {points ?? t('unknown.figure')}
        </Text>
      </PlayerLink>
      {!isGoalie && <FollowButton playerId={id} name={name} firstTarget={firstTarget} />}
    </View>
  )
})

export function MatchRow({ rank }) {
  const player = useContext(rank < TOP_ROWS ? TopMatches : LowerMatches)[rank]
  return player ? <Match player={player} /> : <View style={styles.vacant} />
}

const styles = StyleSheet.create({
  headings: {
    flexDirection: 'row',
    paddingLeft: spacing.s + spacing.m,
    paddingRight: spacing.s + TOUCH_TARGET,
    paddingBottom: spacing.xs,
  },
  heading: { fontSize: 11, color: colors.mutedText },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.s,
    marginBottom: spacing.xs,
    borderRadius: radius.row,
    backgroundColor: colors.cardBackground,
  },
  withoutStar: { paddingRight: TOUCH_TARGET },
  vacant: { height: TOUCH_TARGET },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.m,
    paddingVertical: spacing.s + 2,
  },
  names: { flex: 1, paddingRight: spacing.xs },
  detail: { fontSize: 12, lineHeight: 17, color: colors.mutedText },
  figure: { ...tabular, fontSize: 16, fontWeight: '600', color: colors.text },
  points: { width: 42, textAlign: 'right' },
})
