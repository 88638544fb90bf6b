import { StyleSheet } from 'react-native'
import { Text } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { t } from '../i18n'
import { dotted } from '../i18n/phrases'
import { selectSimulation } from '../redux'
import { colors } from '../theme'

/** PuckPedia's credit, which must not pass off a demo's or a replay's lines as theirs. */
export function LineupCredit() {
  const simulation = useSelector(selectSimulation)
  return (
    <Text variant="bodySmall" style={styles.credit}>
      {dotted(t('lineup.credit'), simulation && t('lineup.simulated'))}
    </Text>
  )
}

const styles = StyleSheet.create({
  credit: { textAlign: 'center', color: colors.mutedText },
})
