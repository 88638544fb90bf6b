import { StyleSheet, View } from 'react-native'
import { MessageBar, ThumbButton } from '../../components'
import { t } from '../../i18n'
import { spacing } from '../../theme'
import { PictureFrame } from './PictureFrame'
import { useShareActions } from './useShareActions'

/** Shows `children(ref)` over Save and Send. `subject` is what Settings calls the picture by. */
export function Composer({ subject, children }) {
  const { pictureRef, busyWith, outcome, save, send, clearOutcome } = useShareActions(subject)

  const renderButton = (action, props) => (
    <ThumbButton
      {...props}
      accessibilityLabel={t(`share.${action}`)}
      loading={busyWith === action}
      disabled={busyWith !== null}
      style={styles.button}
    >
      {t(`share.${action}`)}
    </ThumbButton>
  )

  return (
    <>
      <View style={styles.preview}>
        <PictureFrame>{children(pictureRef)}</PictureFrame>
        <MessageBar message={outcome && t(`share.outcome.${outcome}`)} onDismiss={clearOutcome} />
      </View>
      <View style={styles.buttons}>
        {renderButton('save', { mode: 'contained-tonal', icon: 'download', onPress: save })}
        {renderButton('send', { mode: 'contained', icon: 'share-variant', onPress: send })}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  preview: { flex: 1, overflow: 'hidden' },
  buttons: { flexDirection: 'row', gap: spacing.m, padding: spacing.l, paddingTop: spacing.xs },
  button: { flex: 1 },
})
