import { Image, StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { Icon, Remark, ThumbIconButton } from '../../components'
import { t } from '../../i18n'
import { gameInBrief } from '../../i18n/phrases'
import { colors, radius, spacing } from '../../theme'
import { formatMoment } from '../../time'
import { useCardImage } from './useCardImage'

export function SavedCard({ card, onSend, onDelete }) {
  const imageUri = useCardImage(card.fileUri)
  const name = gameInBrief(card.game)
  const isMissing = imageUri === null

  return (
    <View style={styles.row} testID={`saved-card-${card.id}`}>
      <View style={styles.thumbnail}>
        {imageUri && (
          <Image source={{ uri: imageUri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
        )}
        {isMissing && <Icon name="image-off-outline" size={24} color={colors.mutedText} />}
      </View>
      <View style={styles.words}>
        <Text variant="bodyLarge">{name}</Text>
        <Remark>{t('settings.savedAt', { time: formatMoment(card.createdAt) })}</Remark>
        {isMissing && <Remark>{t('settings.fileMissing')}</Remark>}
      </View>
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
        onPress={() => onDelete(card)}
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
