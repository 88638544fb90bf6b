import { Dialog, Text } from 'react-native-paper'
import { AppDialog, ThumbButton } from '../../components'
import { t } from '../../i18n'
import { gameInBrief } from '../../i18n/phrases'

export function ConfirmRemoval({ card, onConfirm, onCancel }) {
  return (
    <AppDialog title={t('settings.confirmTitle')} onDismiss={onCancel}>
      <Dialog.Content>
        <Text variant="bodyMedium">
          {t('settings.confirmBody', { card: gameInBrief(card.game) })}
        </Text>
      </Dialog.Content>
      <Dialog.Actions>
        <ThumbButton onPress={onCancel}>{t('dialog.cancel')}</ThumbButton>
        <ThumbButton onPress={onConfirm}>{t('settings.confirmDelete')}</ThumbButton>
      </Dialog.Actions>
    </AppDialog>
  )
}
