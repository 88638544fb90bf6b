import { chanceOf, formatChance } from '@hockey/rules'
import { memo } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import { shallowEqual, useSelector } from 'react-redux'
import { NameWithTeam, RecentPips, useIsNarrow } from '../../components'
import { t } from '../../i18n'
import { abbrevOf, dotted, gameStatus, sideOf, spoken, versus } from '../../i18n/phrases'
import { selectGame } from '../../redux'
import { colors, tabular } from '../../theme'
import { RankedRow } from './RankedRow'

function selectWording(state, line, target) {
  const game = selectGame(state, line.gameId)
  if (!game) return {}
  return {
    abbrev: abbrevOf(game, line.teamId),
    gameText: dotted(versus(sideOf(game, line.teamId)), gameStatus(game)),
    chance: formatChance(chanceOf(game, line, target)),
  }
}

export const UpcomingRow = memo(function UpcomingRow({ line, rank, target }) {
  const { gameId, playerId, name, shortName, sogPerGame, recentSog } = line
  const isNarrow = useIsNarrow()
  const { abbrev, gameText, chance } = useSelector(
    (state) => selectWording(state, line, target),
    shallowEqual,
  )
  const shots = sogPerGame?.toFixed(1)
  const reached = recentSog.filter((sog) => sog >= target).length
  const label = spoken(
    `${abbrev} ${gameText}`,
    t('leaders.chanceInWords', { chance, target }),
    recentSog.length > 0 && t('leaders.reachedLately', { reached, count: recentSog.length }),
    shots && t('players.shotsAGame', { shots }),
  )
  const names = (
    <>
      <NameWithTeam name={isNarrow ? shortName : name} abbrev={abbrev} />
      <Text style={styles.detail}>
        {dotted(gameText, !isNarrow && shots && t('leaders.aGame', { shots }))}
      </Text>
    </>
  )

  return (
    <RankedRow
      line={line}
      rank={rank}
      label={label}
      names={names}
      testID={`upcoming-${gameId}-${playerId}`}
    >
      <View style={styles.figures}>
        <Text maxFontSizeMultiplier={1.2} style={styles.chance}>
          {chance}
        </Text>
        <RecentPips recentSog={recentSog} target={target} />
      </View>
    </RankedRow>
  )
})

const styles = StyleSheet.create({
  detail: { ...tabular, fontSize: 12, lineHeight: 16, color: colors.mutedText },
  figures: { alignItems: 'flex-end', gap: 2 },
  chance: { ...tabular, fontSize: 20, lineHeight: 24, fontWeight: '700', color: colors.text },
})
