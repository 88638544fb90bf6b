import { t } from '../i18n'
import { ThumbButton } from './ThumbButton'

export function RetryButton({ onPress, isRetrying, mode = 'contained-tonal' }) {
  return (
    <ThumbButton mode={mode} onPress={onPress} loading={isRetrying}>
      {t('request.retry')}
    </ThumbButton>
  )
}
