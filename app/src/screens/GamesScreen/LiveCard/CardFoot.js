import { hasStarted } from '@hockey/rules'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { useFailure } from '../../../api'
import { Loading } from '../../../components'
import { t } from '../../../i18n'
import { selectCard } from '../../../redux'
import { spacing } from '../../../theme'
import { CardEnd } from './CardEnd'
import { CardSentence } from './CardText'
import { useGameFields } from './useGameFields'

/** The card's rounded end, which also stands in for rows that it does not have. */
export function CardFoot({ gameId }) {
  const skaterCount = useSelector((state) => selectCard(state, gameId)?.skaters.length)
  const { failure } = useFailure('card', gameId)
  const game = useGameFields(gameId, ['state'])
  const reason = hasStarted(game) ? 'started' : game.state
  return (
    <CardEnd isBottom>
      {skaterCount === undefined && !failure && <Loading />}
      {skaterCount === 0 && <CardSentence>{t(`card.noPlayers.${reason}`)}</CardSentence>}
      <View style={styles.foot} />
    </CardEnd>
  )
}

const styles = StyleSheet.create({ foot: { height: spacing.l } })
