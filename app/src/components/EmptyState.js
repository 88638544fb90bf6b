import { StyleSheet } from 'react-native'
import { Card, Text } from 'react-native-paper'
import { colors, radius, spacing } from '../theme'
import { Icon } from './Icon'

/** Says why there is nothing to show. `children` is an optional action. */
export function EmptyState({ icon, title, body, children }) {
  return (
    <Card mode="contained" style={styles.card}>
      <Card.Content style={styles.content}>
        {icon && <Icon name={icon} size={40} color={colors.link} />}
        <Text variant="titleMedium" style={styles.title}>
          {title}
        </Text>
        {body && (
          <Text variant="bodyMedium" style={styles.body}>
            {body}
          </Text>
        )}
        {children}
      </Card.Content>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { margin: spacing.s, borderRadius: radius.card, backgroundColor: colors.cardBackground },
  content: { alignItems: 'center', gap: spacing.s, paddingVertical: spacing.xl },
  title: { textAlign: 'center' },
  body: { textAlign: 'center', color: colors.mutedText },
})
