import { useState } from 'react'
import { List } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { TeamDialog, useSave } from '../../components'
import { t } from '../../i18n'
import { selectPreference, selectTeam, setPreference } from '../../redux'
import { Item, SwitchItem } from './Item'

function usePreference(name) {
  const save = useSave()
  const value = useSelector((state) => selectPreference(state, name))
  return [value, (chosen) => save(setPreference(name, chosen))]
}

function FavouriteTeam() {
  const [teamId, setTeamId] = usePreference('favouriteTeamId')
  const [isOpen, setOpen] = useState(false)
  const team = useSelector((state) => selectTeam(state, teamId))
  return (
    <>
      <Item
        role="button"
        icon="heart-outline"
        title={t('settings.favourite')}
        description={
          team ? t('settings.favouriteFirst', { team: team.name }) : t('settings.favouriteHint')
        }
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <TeamDialog
          title={t('settings.favourite')}
          noTeamLabel={t('settings.noFavourite')}
          teamId={teamId}
          onChange={setTeamId}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  )
}

export function Preferences() {
  const [isTapOn, setTapOn] = usePreference('isTapOn')
  const [keepsScreenOn, setKeepsScreenOn] = usePreference('keepsScreenOn')
  return (
    <List.Section title={t('settings.watching')}>
      <FavouriteTeam />
      <SwitchItem
        icon="vibrate"
        title={t('settings.tap')}
        description={t('settings.tapHint')}
        isOn={isTapOn}
        onChange={setTapOn}
      />
      <SwitchItem
        icon="brightness-6"
        title={t('settings.screenOn')}
        isOn={keepsScreenOn}
        onChange={setKeepsScreenOn}
      />
    </List.Section>
  )
}
