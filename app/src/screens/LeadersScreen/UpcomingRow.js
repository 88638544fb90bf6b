import { chanceOf, formatChance, RECENT_GAMES } from '@hockey/rules'
import { memo } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { shallowEqual, useSelector } from 'react-redux'
import { NameWithTeam } from '../../components'
import { t } from '../../i18n'
import { abbrevOf, dotted, gameStatus, sideOf, spoken, versus } from '../../i18n/phrases'
import { selectGame } from '../../redux'
import { colors, tabular } from '../../theme'
import { RankedRow } from './RankedRow'

const PIP = { width: 4, step: 6, height: 9, missedHeight: 4 }

/** His last games, oldest first. One that fell short is lower as well as dimmer. */
function RecentPips({ recentSog, target }) {
  const pipsWhere = (test, height) =>
    recentSog
      .map((sog, age) => {
        const x = (RECENT_GAMES - age) * PIP.step - PIP.width
        return test(sog) ? `M${x} ${PIP.height}v-${height}h${PIP.width}v${height}z` : ''
      })
      .join('')
  return (
    <Svg width={RECENT_GAMES * PIP.step} height={PIP.height} aria-hidden>
      <Path d={pipsWhere((sog) => sog >= target, PIP.height)} fill={colors.targetChasing} />
      <Path d={pipsWhere((sog) => sog < target, PIP.missedHeight)} fill={colors.targetOpenPip} />
    </Svg>
  )
}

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
  const { gameId, playerId, name, sogPerGame, recentSog } = line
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
      <NameWithTeam name={name} abbrev={abbrev} />
      <Text style={styles.detail}>{dotted(gameText, shots && t('leaders.aGame', { shots }))}</Text>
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
