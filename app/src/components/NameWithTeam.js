import { StyleSheet, Text, View } from 'react-native'
import { colors, spacing } from '../theme'
import { TeamBadge } from './TeamBadge'

/** The first line of a row in a league-wide list. `children` are further marks. */
export function NameWithTeam({ name, abbrev, testID, children }) {
  return (
    <View style={styles.line}>
      <Text testID={testID} style={styles.name}>
        {name}
      </Text>
      {abbrev && <TeamBadge abbrev={abbrev} size="small" />}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs + 2 },
  name: { flexShrink: 1, fontSize: 15, lineHeight: 21, fontWeight: '500', color: colors.text },
})
