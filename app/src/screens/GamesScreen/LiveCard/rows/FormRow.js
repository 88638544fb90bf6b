import { memo } from 'react'
import { colors } from '../../../../theme'
import { CardText } from '../CardText'
import { cardStyles } from '../layout'
import { Figures } from './Figures'
import { RowFrame } from './RowFrame'
import { useRowTeam } from './useRowTeam'
import { describeForm, formatForm } from './wording'

/** A skater before the game, with his shots a game over his last three. */
export const FormRow = memo(function FormRow({ line }) {
  const team = useRowTeam(line)
  return (
    <RowFrame
      testID={`skater-${line.gameId}-${line.playerId}`}
      label={describeForm(line, team)}
      line={line}
      team={team}
      detail={<CardText style={cardStyles.muted}>{team.abbrev}</CardText>}
      figures={
        <Figures
          line={line}
          mainName="form"
          main={formatForm(line.formAverage)}
          color={colors.text}
          detailColor={colors.mutedText}
        />
      }
    />
  )
})
