import { memo } from 'react'
import { HatMark, HeatLabel, ShotTimeline } from '../../../../components'
import { colors, heatColors } from '../../../../theme'
import { CardText } from '../CardText'
import { MAX_FONT_SCALE, useCardLayout } from '../layout'
import { useGameFields } from '../useGameFields'
import { Figures } from './Figures'
import { RowFrame } from './RowFrame'
import { useRowTeam } from './useRowTeam'
import { describeSkater } from './wording'

export const SkaterRow = memo(function SkaterRow({ line }) {
  const { timelineWidth } = useCardLayout()
  const team = useRowTeam(line)
  const game = useGameFields(line.gameId, ['period', 'periodType', 'type'])
  const heatColor = heatColors[line.heat]?.color
  const hasPlays = line.sog > 0 || line.goals > 0
  const isDim = !hasPlays && !heatColor
  const detailColor = heatColor ? colors.textOnHeat : colors.mutedText

  return (
    <RowFrame
      testID={`skater-${line.gameId}-${line.playerId}`}
      label={describeSkater(line, team)}
      line={line}
      team={team}
      isDim={isDim}
      mark={<HatMark line={line} maxFontSizeMultiplier={MAX_FONT_SCALE} />}
      detail={
        <>
          <CardText style={{ color: detailColor, flexShrink: 0 }}>{team.abbrev}</CardText>
          {heatColor && <HeatLabel heat={line.heat} maxFontSizeMultiplier={MAX_FONT_SCALE} />}
        </>
      }
      extra={hasPlays && <ShotTimeline line={line} game={game} width={timelineWidth} />}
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
