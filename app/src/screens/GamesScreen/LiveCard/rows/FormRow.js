import { FORECAST_GAME_FIELDS, forecastShots } from '@hockey/rules'
import { memo } from 'react'
import { t } from '../../../../i18n'
import { dotted } from '../../../../i18n/phrases'
import { colors } from '../../../../theme'
import { CardText } from '../CardText'
import { cardStyles } from '../layout'
import { useGameFields } from '../useGameFields'
import { Figures } from './Figures'
import { RowFrame } from './RowFrame'
import { useFollowing } from './useFollowing'
import { useRowTeam } from './useRowTeam'
import { describeForm } from './wording'

/** A skater before the game: the shots to expect of him, and his average over his last three. */
export const FormRow = memo(function FormRow({ line }) {
  const team = useRowTeam(line)
  const game = useGameFields(line.gameId, FORECAST_GAME_FIELDS)
  const { isFollowed, star, pressProps } = useFollowing(line)
  const expected = forecastShots(game, line).expectedSog?.toFixed(1)
  const average = line.formAverage?.toFixed(1)
  return (
    <RowFrame
      testID={`skater-${line.gameId}-${line.playerId}`}
      label={describeForm(line, team, { isFollowed, expected, average })}
      {...pressProps}
      line={line}
      team={team}
      marks={star}
      detail={
        <CardText style={cardStyles.muted}>
          {dotted(team.abbrev, average && t('card.form', { average }))}
        </CardText>
      }
      figures={
        <Figures
          line={line}
          mainName="expected"
          main={expected}
          color={colors.text}
          detailColor={colors.mutedText}
        />
      }
    />
  )
})
