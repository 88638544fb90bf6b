import { StyleSheet, View } from 'react-native'
import { Icon } from '../../../../components'
import { t } from '../../../../i18n'
import { colors, spacing } from '../../../../theme'
import { CardText } from '../CardText'
import { cardStyles } from '../layout'
import { powerPlayDetail } from './wording'

const KINDS = {
  pp: { icon: 'lightning-bolt', fill: colors.powerPlayBackground, ink: colors.powerPlayText },
  en: { icon: 'grid', fill: colors.emptyNetBackground, ink: colors.emptyNetText },
}

function Badge({ kind, text, testID, isCompact }) {
  const { icon, fill, ink } = KINDS[kind]
  return (
    <View testID={testID} style={[cardStyles.line, styles.badge, { backgroundColor: fill }]}>
      {!isCompact && <Icon name={icon} size={13} color={ink} />}
      <CardText style={[styles.text, { color: ink }]}>{text}</CardText>
    </View>
  )
}

/** One team's power-play and empty-net badges. The compact ones repeat the head's. */
export function Badges({ game, teamId, isCompact = false }) {
  const badge = (kind, text) => (
    <Badge
      kind={kind}
      text={text}
      isCompact={isCompact}
      testID={isCompact ? undefined : `${kind}-${game.id}-${teamId}`}
    />
  )
  return (
    <View style={[cardStyles.line, styles.badges]}>
      {game.ppTeamId === teamId &&
        badge('pp', `${t('card.badge.powerPlay')} ${powerPlayDetail(game)}`.trim())}
      {game.emptyNetTeamId === teamId && badge('en', t('card.badge.emptyNet'))}
    </View>
  )
}

const styles = StyleSheet.create({
  badges: { gap: spacing.xs },
  badge: { gap: 2, paddingHorizontal: 6, paddingVertical: 2, borderRadius: 6 },
  text: { fontWeight: '700', lineHeight: 16 },
})
