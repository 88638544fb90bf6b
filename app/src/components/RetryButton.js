import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button } from 'react-native-paper'
import { TOUCH_TARGET } from '../theme'

export function RetryButton({ onPress, isRetrying, mode = 'contained-tonal' }) {
  const { t } = useTranslation()
  return (
    <Button mode={mode} onPress={onPress} loading={isRetrying} contentStyle={styles.content}>
      {t('request.retry')}
    </Button>
  )
}

const styles = StyleSheet.create({ content: { minHeight: TOUCH_TARGET } })
