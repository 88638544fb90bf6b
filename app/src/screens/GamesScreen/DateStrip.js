import { Pressable, StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { t } from '../../i18n'
import { daySelected, selectChosenDate, selectChosenDay, STRIP_DAYS } from '../../redux'
import { colors, pressedStyle, radius, spacing, TOUCH_TARGET } from '../../theme'
import { formatDay } from '../../time'
import { CardText, useCardLayout } from './LiveCard'

export function DateStrip() {
  const dispatch = useDispatch()
  const chosenDay = useSelector(selectChosenDay)
  const date = useSelector(selectChosenDate)
  const { isStacked } = useCardLayout()

  return (
    <View role="tablist" style={styles.strip}>
      {STRIP_DAYS.map((day) => {
        const isChosen = day === chosenDay
        const name = t(`games.days.${day}`)
        const hasDate = isChosen && date && !isStacked
        return (
          <Pressable
            key={day}
            role="tab"
            aria-selected={isChosen}
            onPress={() => dispatch(daySelected(day))}
            style={({ pressed }) => [styles.tab, pressed && pressedStyle]}
          >
            <View style={[styles.pill, isChosen && styles.chosenPill]}>
              <CardText style={[styles.label, isChosen && styles.chosenLabel]}>
                {hasDate ? t('games.chosenDay', { day: name, date: formatDay(date) }) : name}
              </CardText>
            </View>
          </Pressable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', paddingHorizontal: spacing.s, paddingVertical: spacing.xs },
  tab: { flexGrow: 1, flexShrink: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pill: { alignItems: 'center', paddingVertical: 9, borderRadius: radius.pill },
  chosenPill: { backgroundColor: colors.selectedDayBackground },
  label: { fontSize: 14, color: colors.mutedText },
  chosenLabel: { fontWeight: '600', color: colors.selectedDayText },
})
