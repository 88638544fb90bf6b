import { useTranslation } from 'react-i18next'
import { Dialog, Text } from 'react-native-paper'
import { AppDialog } from '../../components/AppDialog'
import { ThumbButton } from '../../components/ThumbButton'
import { gameInBrief } from '../../i18n/screenPhrases'

export function DeleteDialog({ card, onConfirm, onCancel }) {
  const { t } = useTranslation()
  return (
    <AppDialog title={t('settings.confirmTitle')} onDismiss={onCancel}>
      <Dialog.Content>
        <Text variant="bodyMedium">
          {t('settings.confirmBody', { card: gameInBrief(t, card.game) })}
        </Text>
      </Dialog.Content>
      <Dialog.Actions>
        <ThumbButton onPress={onCancel}>{t('settings.cancel')}</ThumbButton>
        <ThumbButton onPress={onConfirm}>{t('settings.confirmDelete')}</ThumbButton>
      </Dialog.Actions>
    </AppDialog>
  )
}
