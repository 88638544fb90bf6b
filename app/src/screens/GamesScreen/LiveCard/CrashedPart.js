import { RetryButton } from '../../../components'
import { t } from '../../../i18n'
import { CardEnd } from './CardEnd'
import { CardSentence } from './CardText'

export function CrashedPart({ resetErrorBoundary }) {
  return (
    <CardEnd isTop isBottom>
      <CardSentence>{t('card.crashed')}</CardSentence>
      <RetryButton mode="text" onPress={() => resetErrorBoundary()} />
    </CardEnd>
  )
}
