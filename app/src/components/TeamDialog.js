import { ascending } from '@hockey/rules'
import { createSelector } from '@reduxjs/toolkit'
import { useRef } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Dialog, RadioButton } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { t } from '../i18n'
import { selectTeams } from '../redux'
import { spacing } from '../theme'
import { AppDialog } from './AppDialog'
import { ThumbButton } from './ThumbButton'

const ROWS_ABOVE_CHOSEN = 2.5

/** A preseason visitor has no division, and is nobody's team. */
const selectLeagueTeams = createSelector(selectTeams, (teams = []) =>
  teams.filter((team) => team.division).sort(ascending((team) => team.name)),
)

/** Picks a team, or null for `noTeamLabel`. It opens on the one already chosen. */
export function TeamDialog({ title, noTeamLabel, teamId, onChange, onClose }) {
  const teams = useSelector(selectLeagueTeams)
  const scroller = useRef(null)

  function showChosen({ nativeEvent: { layout } }) {
    const y = Math.max(0, layout.y - ROWS_ABOVE_CHOSEN * layout.height)
    scroller.current?.scrollTo({ y, animated: false })
  }

  function pick(id) {
    onChange(id)
    onClose()
  }

  return (
    <AppDialog title={title} onDismiss={onClose}>
      <Dialog.ScrollArea style={styles.choices}>
        <ScrollView ref={scroller}>
          {[{ id: null, name: noTeamLabel }, ...teams].map(({ id, name }) => (
            <View key={name} onLayout={id === teamId ? showChosen : undefined}>
              <RadioButton.Item
                label={name}
                value={name}
                status={id === teamId ? 'checked' : 'unchecked'}
                onPress={() => pick(id)}
              />
            </View>
          ))}
        </ScrollView>
      </Dialog.ScrollArea>
      <Dialog.Actions>
        <ThumbButton onPress={onClose}>{t('dialog.cancel')}</ThumbButton>
      </Dialog.Actions>
    </AppDialog>
  )
}

const styles = StyleSheet.create({
  choices: { paddingHorizontal: spacing.s, marginBottom: spacing.s },
})
