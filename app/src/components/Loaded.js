import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { t } from '../i18n'
import { sentences } from '../i18n/phrases'
import { colors, spacing } from '../theme'
import { formatMoment } from '../time'
import { EmptyState } from './EmptyState'
import { Notice } from './Notice'
import { RetryButton } from './RetryButton'

/** In a fan's words. The server's own are fit for one only when it says what does not exist. */
export function failureReason({ cause, status, message }) {
  if (status === 404 && message) return message
  return t(`request.${status === 503 && message ? 'notYet' : cause}`)
}

export function Loading() {
  return (
    <View style={styles.loading}>
      <ActivityIndicator color={colors.link} aria-label={t('request.loading')} />
      <Text variant="bodyMedium" style={styles.loadingText}>
        {t('request.loading')}
      </Text>
    </View>
  )
}

/**
 * Draws `children(data)` once a `useResource` has data, and until then a spinner or a retry
 * button. Data that is held stays on show through a failure.
 */
export function Loaded({ resource: { data, oldCopyTime, failure, retry }, children }) {
  if (data === undefined) {
    if (!failure) return <Loading />
    return (
      <EmptyState
        icon="cloud-alert-outline"
        title={t('request.failed')}
        body={failureReason(failure)}
      >
        <RetryButton onPress={retry} isRetrying={failure.isRetrying} />
      </EmptyState>
    )
  }

  const age = oldCopyTime && t('request.oldCopy', { time: formatMoment(oldCopyTime) })
  // A server that does not answer has the offline bar.
  return (
    <>
      {failure?.cause === 'refused' ? (
        <Notice
          icon="cloud-alert-outline"
          text={sentences(t('request.notRefreshed'), failureReason(failure), age)}
        >
          <RetryButton mode="text" onPress={retry} isRetrying={failure.isRetrying} />
        </Notice>
      ) : (
        age && <Notice testID="old-copy" icon="clock-alert-outline" text={age} />
      )}
      {children(data)}
    </>
  )
}

const styles = StyleSheet.create({
  loading: { alignItems: 'center', gap: spacing.m, padding: spacing.xl },
  loadingText: { color: colors.mutedText },
})
