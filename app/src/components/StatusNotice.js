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
import { useAnnouncement } from './useAnnouncement'

function selectOfflineText(state) {
  if (!selectIsOffline(state)) return null
  const refreshedAt = selectRefreshedAt(state)
  return refreshedAt
    ? t('notices.offline', { time: formatMoment(refreshedAt) })
    : t('notices.offlineWithoutData')
}

/** Mounted once, since every open screen has an offline bar of its own. */
export function OfflineAnnouncement() {
  useAnnouncement(useSelector(selectOfflineText))
  return null
}

function progressText({ gamesRead: read, gamesToRead }) {
  if (gamesToRead === null) return t('notices.scheduleLoading')
  return t('notices.seasonLoading', { read, total: read + gamesToRead })
}

/** The most pressing reason, if there is one, why the data on screen is not the whole truth. */
export function StatusNotice() {
  const offlineText = useSelector(selectOfflineText)
  const leagueProblem = useSelector(selectLeagueProblem)
  const progress = useSelector(selectSeasonProgress)

  if (offlineText)
    return <Notice testID="offline-bar" icon="cloud-off-outline" text={offlineText} />
  if (leagueProblem) {
    return (
      <Notice testID="league-bar" icon="alert-circle-outline" text={t('notices.leagueProblem')} />
    )
  }
  if (!progress || progress.gamesToRead === 0) return null
  return <Notice testID="season-bar" icon="progress-download" text={progressText(progress)} />
}
