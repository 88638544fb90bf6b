import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { useFailure } from '../../../api'
import { Loading, RetryButton } from '../../../components'
import { t } from '../../../i18n'
import { selectCard } from '../../../redux'
import { colors, spacing } from '../../../theme'
import { CardEnd } from './CardEnd'
import { CardText } from './CardText'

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
    <CardEnd isBottom>
      {skaterCount === undefined && !failure && <Loading />}
      {skaterCount === 0 && <Sentence>{t('card.noPlayers')}</Sentence>}
      <View style={styles.foot} />
    </CardEnd>
  )
}

export function CrashedPart({ resetErrorBoundary }) {
  return (
    <CardEnd isTop isBottom>
      <Sentence>{t('card.crashed')}</Sentence>
      <RetryButton mode="text" onPress={() => resetErrorBoundary()} />
    </CardEnd>
  )
}

const styles = StyleSheet.create({
  foot: { height: spacing.l },
  sentence: { color: colors.mutedText, padding: spacing.l, fontSize: 14, textAlign: 'center' },
})
