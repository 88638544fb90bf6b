import { useState } from 'react'
import { Image, StyleSheet, View } from 'react-native'
import { Dialog, Text } from 'react-native-paper'
import { AppDialog, Icon, Remark, RowButton, ThumbButton, ThumbIconButton } from '../../components'
import { t } from '../../i18n'
import { pictureName, spoken } from '../../i18n/phrases'
import { colors, radius, spacing } from '../../theme'
import { formatMoment } from '../../time'
import { usePictureFile } from './usePictureFile'

function Viewer({ name, imageUri, onClose }) {
  return (
    <AppDialog title={name} onDismiss={onClose}>
      <Image
        testID="saved-picture"
        source={{ uri: imageUri }}
        aria-label={name}
        resizeMode="contain"
        style={styles.picture}
      />
      <Dialog.Actions>
        <ThumbButton onPress={onClose}>{t('header.close')}</ThumbButton>
      </Dialog.Actions>
    </AppDialog>
  )
}

export function SavedPicture({ picture, onSend, onDelete }) {
  const imageUri = usePictureFile(picture.fileUri)
  const name = pictureName(picture)
  const isMissing = imageUri === null
  const savedAt = t('settings.savedAt', { time: formatMoment(picture.createdAt) })
  const [isViewing, setViewing] = useState(false)

  return (
    <View style={styles.row} testID={`saved-card-${picture.id}`}>
      <RowButton
        label={imageUri ? spoken(t('share.view', { card: name }), savedAt) : undefined}
        disabled={!imageUri}
        onPress={() => setViewing(true)}
        style={styles.summary}
      >
        <View style={styles.thumbnail}>
          {imageUri && (
            <Image
              source={{ uri: imageUri }}
              resizeMethod="resize"
              style={StyleSheet.absoluteFill}
            />
          )}
          {isMissing && <Icon name="image-off-outline" size={24} color={colors.mutedText} />}
        </View>
        <View style={styles.words}>
          <Text variant="bodyLarge">{name}</Text>
          <Remark>{savedAt}</Remark>
          {isMissing && <Remark>{t('settings.fileMissing')}</Remark>}
        </View>
      </RowButton>
      {isViewing && <Viewer name={name} imageUri={imageUri} onClose={() => setViewing(false)} />}
      {imageUri && (
        <ThumbIconButton
          icon="share-variant"
          label={t('settings.send', { card: name })}
          onPress={() => onSend(imageUri)}
        />
      )}
      <ThumbIconButton
        icon="delete-outline"
        label={t('settings.delete', { card: name })}
        onPress={() => onDelete(picture)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.s,
    paddingLeft: spacing.l,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  picture: { width: '100%', aspectRatio: 4 / 5, flexShrink: 1, marginBottom: spacing.s },
  thumbnail: {
    width: 56,
    height: 70,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.chip,
    backgroundColor: colors.chipBackground,
  },
  words: { flex: 1, marginLeft: spacing.m },
})
