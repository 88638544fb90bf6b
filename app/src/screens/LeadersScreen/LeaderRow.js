import { hatTrickMark } from '@hockey/rules'
import { memo } from 'react'
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native'
import { useSelector } from 'react-redux'
import { HatMark, HeatLabel, NameWithTeam, useIsNarrow } from '../../components'
import { t } from '../../i18n'
import { dotted, gameStatus, sideOf, spoken, versus } from '../../i18n/phrases'
import { warningInBrief } from '../../i18n/warnings'
import { selectGame, selectGameWarning, selectTeam } from '../../redux'
import { colors, heatColors, spacing, tabular, TOUCH_TARGET } from '../../theme'
import { RankedRow } from './RankedRow'

const FIGURE_WIDTH = 30
const FIGURE_SCALE = 1.2

function Figure({ style, children }) {
  const minWidth = FIGURE_WIDTH * Math.min(FIGURE_SCALE, useWindowDimensions().fontScale)
  return (
    <Text maxFontSizeMultiplier={FIGURE_SCALE} style={[styles.figure, { minWidth }, style]}>
      {children}
    </Text>
  )
}

export function LeaderHeadings() {
  return (
    <View style={styles.headings} aria-hidden>
      <Text maxFontSizeMultiplier={FIGURE_SCALE} style={[styles.heading, styles.wide]}>
        {t('figure.player')}
      </Text>
      <Figure style={styles.heading}>{t('figure.sog')}</Figure>
      <Figure style={styles.heading}>{t('figure.sslg')}</Figure>
    </View>
  )
}

/**
 * "vs BOS · 12:24 · 3rd", with the game's warning in place of a clock that his count may not match.
 * As text, it draws the row again only when it reads differently.
 */
function selectGameText(state, { gameId, teamId }) {
  const game = selectGame(state, gameId)
  const warning = selectGameWarning(state, gameId)
  return game
    ? dotted(versus(sideOf(game, teamId)), warning ? warningInBrief(warning) : gameStatus(game))
    : ''
}

export const LeaderRow = memo(function LeaderRow({ line, rank }) {
  const { gameId, playerId, teamId, sog, sslg, goals, heat } = line
  const name = useIsNarrow() ? line.shortName : line.name
  const abbrev = useSelector((state) => selectTeam(state, teamId)?.abbrev)
  const gameText = useSelector((state) => selectGameText(state, line))
  const heatColor = heatColors[heat]?.color
  const hat = hatTrickMark(goals)
  const label = spoken(
    `${abbrev ?? ''} ${gameText}`.trim(),
    t('tally.shots', { count: sog }),
    sslg !== null && t('tally.sinceLastGoal', { count: sslg }),
    hat && t(`hat.${hat}`),
    heatColor && t(`heat.${heat}`),
  )
  const names = (
    <>
      <NameWithTeam name={name} abbrev={abbrev}>
        <HatMark line={line} />
      </NameWithTeam>
      <View style={styles.details}>
        <Text style={styles.detail}>{gameText}</Text>
        <HeatLabel heat={heat} />
      </View>
    </>
  )

  return (
    <RankedRow
      line={line}
      rank={rank}
      label={label}
      names={names}
      testID={`leader-${gameId}-${playerId}`}
    >
      <Figure style={[styles.sog, heatColor && { color: heatColor }]}>{sog}</Figure>
      <Figure>{sslg ?? t('unknown.figure')}</Figure>
    </RankedRow>
  )
})

const styles = StyleSheet.create({
  headings: {
    flexDirection: 'row',
    gap: spacing.xs + 2,
    paddingLeft: spacing.l,
    paddingRight: spacing.s + TOUCH_TARGET,
    paddingVertical: spacing.xs,
  },
  heading: { fontSize: 11, color: colors.mutedText },
  wide: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.s },
  detail: { ...tabular, flexShrink: 1, fontSize: 12, lineHeight: 16, color: colors.textOnHeat },
  figure: { ...tabular, fontSize: 14, textAlign: 'center', color: colors.textOnHeat },
  sog: { fontSize: 22, fontWeight: '700', color: colors.text },
})
