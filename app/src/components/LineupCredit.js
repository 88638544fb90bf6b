import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Text } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { dotted } from '../i18n/screenPhrases'
import { selectSource } from '../redux'
import { colors } from '../theme'

/** PuckPedia's credit, which must not pass off a demo's or a replay's lines as theirs. */
export function LineupCredit() {
  const { t } = useTranslation()
  const source = useSelector(selectSource)
  const isSimulated = source === 'demo' || source === 'replay'
  return (
    <Text variant="bodySmall" style={styles.credit}>
      {dotted(t('lineup.credit'), isSimulated && t('lineup.simulated'))}
    </Text>
  )
}

const styles = StyleSheet.create({
  credit: { textAlign: 'center', color: colors.mutedText },
})
