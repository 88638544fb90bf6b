import { Dialog, Text } from 'react-native-paper'
import { AppDialog, ThumbButton } from '../../components'
import { t } from '../../i18n'

export function ConfirmRemoval({ title, body, action, onConfirm, onCancel }) {
  return (
    <AppDialog title={title} onDismiss={onCancel}>
      <Dialog.Content>
        <Text variant="bodyMedium">{body}</Text>
      </Dialog.Content>
      <Dialog.Actions>
        <ThumbButton onPress={onCancel}>{t('dialog.cancel')}</ThumbButton>
        <ThumbButton onPress={onConfirm}>{action}</ThumbButton>
      </Dialog.Actions>
    </AppDialog>
  )
}
