import { useSelector } from 'react-redux'
import { EmptyState } from '../../components'
import { t } from '../../i18n'
import { selectChosenDate, selectChosenDay, selectDay, selectStripDates } from '../../redux'
import { formatLongDay } from '../../time'

function selectAreBothDaysEmpty(state) {
  const [, today, tomorrow] = selectStripDates(state)
  return [today, tomorrow].every((date) => selectDay(state, date)?.gameIds.length === 0)
}

export function NoGames() {
  const day = useSelector(selectChosenDay)
  const areBothEmpty = useSelector(selectAreBothDaysEmpty)
  const next = useSelector((state) => selectDay(state, selectChosenDate(state))?.nextGameDate)
  return (
    <EmptyState
      icon="calendar-blank-outline"
      title={t(`games.empty.${areBothEmpty && day !== 'yesterday' ? 'both' : day}`)}
      body={next ? t('games.empty.next', { date: formatLongDay(next) }) : t('games.empty.noNext')}
    />
  )
}
