import { FlashList } from '@shopify/flash-list'
import { useState } from 'react'
import { List } from 'react-native-paper'
import { useDispatch, useSelector } from 'react-redux'
import { Screen } from '../../components'
import { sendImage } from '../../device'
import { t } from '../../i18n'
import { pictureName } from '../../i18n/phrases'
import { messagePosted, selectPictures } from '../../redux'
import { deletePicture } from '../../redux/own/savePicture'
import { About } from './About'
import { ConfirmRemoval } from './ConfirmRemoval'
import { FollowedPlayers } from './FollowedPlayers'
import { Item } from './Item'
import { Preferences } from './Preferences'
import { SavedPicture } from './SavedPicture'

const keyOf = (picture) => picture.id

function AbovePictures() {
  return (
    <>
      <FollowedPlayers />
      <Preferences />
      <List.Subheader>{t('settings.savedCards')}</List.Subheader>
    </>
  )
}

export default function SettingsScreen() {
  const dispatch = useDispatch()
  const pictures = useSelector(selectPictures)
  const [pictureToDelete, setPictureToDelete] = useState(null)
  const tell = (text) => dispatch(messagePosted(text, 'picture'))

  const send = (imageUri) => sendImage(imageUri).catch(() => tell(t('share.outcome.sendFailed')))

  async function confirmDelete() {
    setPictureToDelete(null)
    try {
      await dispatch(deletePicture(pictureToDelete))
      tell(t('settings.deleted'))
    } catch {
      tell(t('settings.deleteFailed'))
    }
  }

  return (
    <Screen title={t('settings.title')}>
      <FlashList
        data={pictures}
        keyExtractor={keyOf}
        renderItem={({ item }) => (
          <SavedPicture picture={item} onSend={send} onDelete={setPictureToDelete} />
        )}
        ListHeaderComponent={AbovePictures}
        ListEmptyComponent={
          <Item
            icon="image-multiple-outline"
            title={t('settings.noCards')}
            description={t('settings.noCardsHint')}
          />
        }
        ListFooterComponent={About}
      />
      {pictureToDelete && (
        <ConfirmRemoval
          title={t('settings.confirmTitle')}
          body={t('settings.confirmBody', { card: pictureName(pictureToDelete) })}
          action={t('settings.confirmDelete')}
          onConfirm={confirmDelete}
          onCancel={() => setPictureToDelete(null)}
        />
      )}
    </Screen>
  )
}
