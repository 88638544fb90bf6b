import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { useFailure } from '../../../api'
import { Loading } from '../../../components'
import { t } from '../../../i18n'
import { selectCard } from '../../../redux'
import { spacing } from '../../../theme'
import { CardEnd } from './CardEnd'
import { CardSentence } from './CardText'

/** The card's rounded end, which also stands in for rows that it does not have. */
export function CardFoot({ gameId }) {
  const skaterCount = useSelector((state) => selectCard(state, gameId)?.skaters.length)
  const { failure } = useFailure('card', gameId)
  return (
    <CardEnd isBottom>
      {skaterCount === undefined && !failure && <Loading />}
      {skaterCount === 0 && <CardSentence>{t('card.noPlayers')}</CardSentence>}
      <View style={styles.foot} />
    </CardEnd>
  )
}

const styles = StyleSheet.create({ foot: { height: spacing.l } })
