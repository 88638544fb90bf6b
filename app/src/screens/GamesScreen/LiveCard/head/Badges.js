import { t } from '../../../../i18n'
import { Tag } from '../CardText'
import { powerPlayDetail } from './wording'

/** One team's power-play and empty-net badges. A repeat of the head's has no test id. */
export function Badges({ game, teamId, isRepeat = false, ...textProps }) {
  const testID = (kind) => (isRepeat ? undefined : `${kind}-${game.id}-${teamId}`)
  return (
    <>
      {game.ppTeamId === teamId && (
        <Tag kind="powerPlay" testID={testID('pp')} {...textProps}>
          {`${t('card.badge.powerPlay')} ${powerPlayDetail(game)}`.trim()}
        </Tag>
      )}
      {game.emptyNetTeamId === teamId && (
        <Tag kind="emptyNet" testID={testID('en')} {...textProps}>
          {t('card.badge.emptyNet')}
        </Tag>
      )}
    </>
  )
}
