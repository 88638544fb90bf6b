import { useSelector } from 'react-redux'
import { t } from '../i18n'
import {
  selectIsOffline,
  selectLeagueProblem,
  selectRefreshedAt,
  selectSeasonProgress,
} from '../redux'
import { formatMoment } from '../time'
import { Notice } from './Notice'

function OfflineNotice() {
  const refreshedAt = useSelector(selectRefreshedAt)
  const text = refreshedAt
    ? t('notices.offline', { time: formatMoment(refreshedAt) })
    : t('notices.offlineWithoutData')
  return <Notice testID="offline-bar" icon="cloud-off-outline" text={text} />
}

/** The most pressing reason, if there is one, why the data on screen is not the whole truth. */
export function StatusNotice() {
  const isOffline = useSelector(selectIsOffline)
  const reason = useSelector(selectLeagueProblem)
  const progress = useSelector(selectSeasonProgress)

  if (isOffline) return <OfflineNotice />
  if (reason) {
    return <Notice icon="alert-circle-outline" text={t('notices.leagueProblem', { reason })} />
  }
  if (!progress?.gamesToRead) return null
  const { gamesRead: read, gamesToRead } = progress
  const text = t('notices.seasonLoading', { read, total: read + gamesToRead })
  return <Notice icon="progress-download" text={text} />
}
