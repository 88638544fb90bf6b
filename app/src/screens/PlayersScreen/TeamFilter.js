import { ascending } from '@hockey/rules'
import { createSelector } from '@reduxjs/toolkit'
import { memo, useState } from 'react'
import { Keyboard, ScrollView, StyleSheet } from 'react-native'
import { Dialog, RadioButton } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { AppDialog, ThumbButton } from '../../components'
import { t } from '../../i18n'
import { selectTeam, selectTeams } from '../../redux'
import { spacing } from '../../theme'

/** A preseason visitor has no division, and no players to list. */
const selectLeagueTeams = createSelector(selectTeams, (teams = []) =>
  teams.filter((team) => team.division).sort(ascending((team) => team.name)),
)

function TeamChoices({ teamId, onPick }) {
  const teams = useSelector(selectLeagueTeams)
  return [{ id: null, name: t('players.allTeams') }, ...teams].map(({ id, name }) => (
    <RadioButton.Item
      key={name}
      label={name}
      value={name}
      status={id === teamId ? 'checked' : 'unchecked'}
      onPress={() => onPick(id)}
    />
  ))
}

export const TeamFilter = memo(function TeamFilter({ teamId, onChange }) {
  const [isOpen, setOpen] = useState(false)
  const team = useSelector((state) => selectTeam(state, teamId)?.name) ?? t('players.allTeams')
  const close = () => setOpen(false)

  function open() {
    Keyboard.dismiss()
    setOpen(true)
  }

  function pick(pickedId) {
    onChange(pickedId)
    close()
  }

  return (
    <>
      <ThumbButton
        icon="filter-variant"
        accessibilityLabel={t('players.filter', { team })}
        onPress={open}
        style={styles.opener}
      >
        {team}
      </ThumbButton>
      {isOpen && (
        <AppDialog title={t('players.pickTeam')} onDismiss={close}>
          <Dialog.ScrollArea style={styles.choices}>
            <ScrollView>
              <TeamChoices teamId={teamId} onPick={pick} />
            </ScrollView>
          </Dialog.ScrollArea>
          <Dialog.Actions>
            <ThumbButton onPress={close}>{t('dialog.cancel')}</ThumbButton>
          </Dialog.Actions>
        </AppDialog>
      )}
    </>
  )
})

const styles = StyleSheet.create({
  opener: { alignSelf: 'flex-start' },
  choices: { paddingHorizontal: spacing.s, marginBottom: spacing.s },
})
