import { memo, useState } from 'react'
import { Keyboard, StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import { TeamDialog, ThumbButton } from '../../components'
import { t } from '../../i18n'
import { selectTeam } from '../../redux'

export const TeamFilter = memo(function TeamFilter({ teamId, onChange }) {
  const [isOpen, setOpen] = useState(false)
  const team = useSelector((state) => selectTeam(state, teamId)?.name) ?? t('players.allTeams')

  function open() {
    Keyboard.dismiss()
    setOpen(true)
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
        <TeamDialog
          title={t('players.pickTeam')}
          noTeamLabel={t('players.allTeams')}
          teamId={teamId}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  )
})

const styles = StyleSheet.create({ opener: { alignSelf: 'flex-start' } })
