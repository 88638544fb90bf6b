import { ErrorBoundary } from 'react-error-boundary'
import { EmptyState, RetryButton, Screen } from '../components'
import { t } from '../i18n'
import { Scene } from './Scene'

function CrashedScreen({ resetErrorBoundary }) {
  return (
    <Screen title={t('app.name')}>
      <EmptyState icon="alert-circle-outline" title={t('crash.title')} body={t('crash.body')}>
        <RetryButton onPress={() => resetErrorBoundary()} />
      </EmptyState>
    </Screen>
  )
}

/** A screen that throws keeps its header, so the fan can still leave it. */
export const guardedLayout = ({ children }) => (
  <Scene>
    <ErrorBoundary FallbackComponent={CrashedScreen}>{children}</ErrorBoundary>
  </Scene>
)
