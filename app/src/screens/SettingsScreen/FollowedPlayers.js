import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { List } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { FollowButton, PlayerLink, PlayerName, ThumbButton, useSave } from '../../components'
import { t } from '../../i18n'
import { dotted, spoken } from '../../i18n/phrases'
import { MOST_FOLLOWS, selectFollows, selectPlayerGames, selectTeam, unfollow } from '../../redux'
import { spacing } from '../../theme'
import { ConfirmRemoval } from './ConfirmRemoval'
import { Item } from './Item'

function FollowedPlayer({ id, name, target }) {
  const team = useSelector((state) => selectTeam(state, selectPlayerGames(state, id)?.teamId))
  const detail = dotted(
    target ? t('settings.target', { target }) : t('settings.noTarget'),
    team?.name,
  )
  return (
    <View style={styles.row} testID={`following-${id}`}>
      <PlayerLink playerId={id} label={spoken(name, detail)} style={styles.link}>
        <PlayerName name={name} detail={detail} />
      </PlayerLink>
      <FollowButton playerId={id} name={name} />
    </View>
  )
}

export function FollowedPlayers() {
  const follows = useSelector(selectFollows)
  const save = useSave()
  const [isConfirming, setConfirming] = useState(false)

  function removeAll() {
    setConfirming(false)
    save(unfollow(follows.map(({ id }) => id)))
  }

  if (follows.length === 0) {
    return (
      <List.Section title={t('mine.title')}>
        <Item
          icon="star-outline"
          title={t('settings.noFollows')}
          description={t('settings.noFollowsHint')}
        />
      </List.Section>
    )
  }

  return (
    <List.Section title={t('settings.follows', { count: follows.length, most: MOST_FOLLOWS })}>
      {follows.map((record) => (
        <FollowedPlayer key={record.id} {...record} />
      ))}
      <ThumbButton style={styles.removeAll} onPress={() => setConfirming(true)}>
        {t('settings.unfollowAll')}
      </ThumbButton>
      {isConfirming && (
        <ConfirmRemoval
          title={t('settings.unfollowTitle', { count: follows.length })}
          body={t('settings.unfollowBody')}
          action={t('settings.unfollowConfirm')}
          onConfirm={removeAll}
          onCancel={() => setConfirming(false)}
        />
      )}
    </List.Section>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.s },
  link: { flex: 1, padding: spacing.s },
  removeAll: { alignSelf: 'flex-start', marginLeft: spacing.xs },
})
