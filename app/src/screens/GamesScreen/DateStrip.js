import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { PillTabs } from '../../components'
import { t } from '../../i18n'
import { daySelected, selectChosenDate, selectChosenDay, STRIP_DAYS } from '../../redux'
import { spacing } from '../../theme'
import { formatDay } from '../../time'
import { useCardLayout } from './LiveCard'

export function DateStrip() {
  const dispatch = useDispatch()
  const chosenDay = useSelector(selectChosenDay)
  const date = useSelector(selectChosenDate)
  const { isStacked } = useCardLayout()

  function labelOf(day) {
    const name = t(`games.days.${day}`)
    const hasDate = day === chosenDay && date && !isStacked
    return hasDate ? t('games.chosenDay', { day: name, date: formatDay(date) }) : name
  }

  return (
    <PillTabs
      options={STRIP_DAYS.map((day) => ({ value: day, label: labelOf(day) }))}
      value={chosenDay}
      onChange={(day) => dispatch(daySelected(day))}
      style={styles.strip}
    />
  )
}

const styles = StyleSheet.create({ strip: { paddingHorizontal: spacing.s } })
