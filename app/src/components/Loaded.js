import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { t } from '../i18n'
import { colors, spacing } from '../theme'
import { EmptyState } from './EmptyState'
import { Notice } from './Notice'
import { RetryButton } from './RetryButton'

export const failureReason = (failure) => failure.message ?? t(`request.${failure.cause}`)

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
export function Loaded({ resource: { data, failure, retry }, children }) {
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

  // An unreachable server has the offline bar, and a slow one has the stale marks.
  return (
    <>
      {failure?.cause === 'refused' && (
        <Notice
          icon="cloud-alert-outline"
          text={t('request.notRefreshed', { reason: failureReason(failure) })}
        >
          <RetryButton mode="text" onPress={retry} isRetrying={failure.isRetrying} />
        </Notice>
      )}
      {children(data)}
    </>
  )
}

const styles = StyleSheet.create({
  loading: { alignItems: 'center', gap: spacing.m, padding: spacing.xl },
  loadingText: { color: colors.mutedText },
})
