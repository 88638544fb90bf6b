import { ScrollView, StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { colors, radius, spacing } from '../theme'
import { TeamEdge } from './TeamEdge'

/** A scrolling column of sections. It takes focus, so that a keyboard can scroll it. */
export function Sections({ children }) {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.sections}>
      {children}
    </ScrollView>
  )
}

/** A card under a heading, which has a team's colour beside it if it is about one. */
export function Section({ title, teamId, action, testID, children }) {
  return (
    <View style={styles.section} testID={testID}>
      <View style={styles.heading}>
        {teamId && <TeamEdge teamId={teamId} />}
        <Text variant="titleMedium" role="heading" style={styles.title}>
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  )
}

export function Subheading({ children }) {
  return (
    <Text variant="labelLarge" role="heading" style={styles.subheading}>
      {children}
    </Text>
  )
}

/** A muted sentence. */
export function Remark({ style, children }) {
  return (
    <Text variant="bodyMedium" style={[styles.remark, style]}>
      {children}
    </Text>
  )
}

const styles = StyleSheet.create({
  sections: { padding: spacing.s, gap: spacing.s },
  section: {
    gap: spacing.s,
    padding: spacing.m,
    borderRadius: radius.card,
    backgroundColor: colors.cardBackground,
  },
  heading: { flexDirection: 'row', gap: spacing.s },
  title: { flex: 1, alignSelf: 'center' },
  subheading: { color: colors.link, marginTop: spacing.xs },
  remark: { color: colors.mutedText },
})
