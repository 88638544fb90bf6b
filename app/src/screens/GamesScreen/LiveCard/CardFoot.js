import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { useFailure } from '../../../api'
import { Loading } from '../../../components'
import { t } from '../../../i18n'
import { selectCard } from '../../../redux'
import { colors, spacing } from '../../../theme'
import { CardText } from './CardText'
import { cardStyles } from './layout'

function Sentence({ children }) {
  return (
    <CardText numberOfLines={0} style={styles.sentence}>
      {children}
    </CardText>
  )
}

/** The card's rounded end, which also stands in for rows that it does not have. */
export function CardFoot({ gameId }) {
  const skaterCount = useSelector((state) => selectCard(state, gameId)?.skaters.length)
  const { failure } = useFailure('card', gameId)
  return (
    <View style={[cardStyles.body, cardStyles.bottom, styles.foot]}>
      {skaterCount === undefined && !failure && <Loading />}
      {skaterCount === 0 && <Sentence>{t('card.noPlayers')}</Sentence>}
    </View>
  )
}

export function CrashedPart() {
  return (
    <View style={[cardStyles.body, cardStyles.top, cardStyles.bottom]}>
      <Sentence>{t('card.crashed')}</Sentence>
    </View>
  )
}

const styles = StyleSheet.create({
  foot: { minHeight: spacing.l },
  sentence: { color: colors.mutedText, padding: spacing.l, fontSize: 14, textAlign: 'center' },
})
