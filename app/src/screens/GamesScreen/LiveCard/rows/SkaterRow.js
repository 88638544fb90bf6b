import { hatTrickMark } from '@hockey/rules'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { HatMark, HeatLabel, ShotTimeline } from '../../../../components'
import { colors, heatColors } from '../../../../theme'
import { CardText } from '../CardText'
import { MAX_FONT_SCALE, useCardLayout } from '../layout'
import { useGameFields } from '../useGameFields'
import { Fact, hasFact } from './Fact'
import { Figures } from './Figures'
import { RowFrame } from './RowFrame'
import { useFollowing } from './useFollowing'
import { useRowTeam } from './useRowTeam'
import { describeSkater } from './wording'

// Apart from the row, so that a new period draws only this again.
function RowTimeline({ line }) {
  const { timelineWidth, isStacked } = useCardLayout()
  const game = useGameFields(line.gameId, ['period', 'periodType', 'type'])
  return (
    <ShotTimeline
      line={line}
      game={game}
      width={timelineWidth}
      style={[styles.timeline, !isStacked && styles.lowered]}
    />
  )
}

export const SkaterRow = memo(function SkaterRow({ line }) {
  const { isStacked, isTight } = useCardLayout()
  const team = useRowTeam(line)
  const { isFollowed, star, pressProps } = useFollowing(line)
  const heatColor = heatColors[line.heat]?.color
  const isShooter = line.sog > 0 || line.goals > 0
  const isDim = !isShooter && !heatColor
  const hat = hatTrickMark(line.goals) && (
    <HatMark line={line} maxFontSizeMultiplier={MAX_FONT_SCALE} />
  )
  // A tight row's name needs its whole line. The hat then takes the fact's place, but not a penalty's.
  const isHatBelow = Boolean(isTight && hat && !line.status)
  const isFactShown = hasFact(line) && !isHatBelow
  const hasRoomForTeam = !(isTight && heatColor && isFactShown)
  const detailColor = heatColor ? colors.textOnHeat : colors.mutedText

  return (
    <RowFrame
      testID={`skater-${line.gameId}-${line.playerId}`}
      label={describeSkater(line, team, isFollowed)}
      {...pressProps}
      line={line}
      team={team}
      isDim={isDim}
      marks={
        <>
          {isTight && star ? <View style={styles.onSlotCorner}>{star}</View> : star}
          {!isHatBelow && hat}
        </>
      }
      detail={
        <>
          {hasRoomForTeam && (
            <CardText style={[styles.team, { color: detailColor }]}>{team.abbrev}</CardText>
          )}
          {heatColor && <HeatLabel heat={line.heat} maxFontSizeMultiplier={MAX_FONT_SCALE} />}
          {isHatBelow && hat}
        </>
      }
      fact={isFactShown && <Fact line={line} color={detailColor} lead={!isStacked && '· '} />}
      timeline={(isShooter || line.attempts > 0) && <RowTimeline line={line} />}
      figures={
        <Figures
          line={line}
          mainName="sog"
          main={line.sog}
          color={heatColor ?? (isDim ? colors.mutedText : colors.text)}
          detailColor={detailColor}
        />
      }
    />
  )
})

const styles = StyleSheet.create({
  team: { flexShrink: 0 },
  onSlotCorner: { position: 'absolute', top: -2, left: -17 },
  timeline: { flexShrink: 0, marginLeft: 'auto' },
  // As near the row's middle as the second line allows.
  lowered: { transform: [{ translateY: 2 }] },
})
