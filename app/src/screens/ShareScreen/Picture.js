import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { t } from '../../i18n'
import { selectSimulation } from '../../redux'
import { colors } from '../../theme'
import { PICTURE_SIZE, scaled } from './pictureScale'
import { PictureText } from './PictureText'

/** What every picture has: its size, any `caveat` and its credits. `ref` is the view to capture. */
export function Picture({ caveat, ref, children }) {
  const simulation = useSelector(selectSimulation)
  return (
    // Android drops a view that only lays others out, and then has nothing to capture.
    <View ref={ref} collapsable={false} style={styles.picture} testID="share-card">
      {children}
      <View style={styles.footer}>
        {caveat && (
          <PictureText testID="game-warning" size={10} color={colors.staleText}>
            {caveat}
          </PictureText>
        )}
        <View style={styles.credits}>
          <PictureText size={11} isBold color={colors.link}>
            {t('app.name')}
          </PictureText>
          {simulation && (
            <PictureText size={11} color={colors.sourceLabelText}>
              {t(`source.${simulation}.full`)}
            </PictureText>
          )}
        </View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  picture: { ...PICTURE_SIZE, backgroundColor: colors.pictureBackground },
  footer: { justifyContent: 'center', height: scaled(36), paddingHorizontal: scaled(14) },
  credits: { flexDirection: 'row', justifyContent: 'space-between' },
})
