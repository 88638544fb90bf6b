import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { Loaded, MessageBar, Screen, ThumbButton, useSheetCard } from '../../components'
import { t } from '../../i18n'
import { selectAreRowsCatchingUp } from '../../redux'
import { spacing } from '../../theme'
import { CardFrame } from './CardFrame'
import { ShareCard } from './ShareCard'
import { useShareActions } from './useShareActions'

/** A picture outlives its game in the cache, so it keeps what Settings calls it by. */
const subjectOf = ({ id, state, awayAbbrev, awayScore, homeAbbrev, homeScore }) => ({
  gameId: id,
  game: { state, awayAbbrev, awayScore, homeAbbrev, homeScore },
})

function Composer({ game, skaters }) {
  const { cardRef, busyWith, outcome, save, send, clearOutcome } = useShareActions(subjectOf(game))
  // A picture taken now would keep old rows under a new score, with no warning.
  const isCatchingUp = useSelector((state) => selectAreRowsCatchingUp(state, game.id))

  const renderButton = (action, props) => (
    <ThumbButton
      {...props}
      accessibilityLabel={t(`share.${action}`)}
      loading={busyWith === action}
      disabled={busyWith !== null || isCatchingUp}
      style={styles.button}
    >
      {t(`share.${action}`)}
    </ThumbButton>
  )

  return (
    <>
      <View style={styles.preview}>
        <CardFrame>
          <ShareCard ref={cardRef} game={game} skaters={skaters} />
        </CardFrame>
        <MessageBar message={outcome && t(`share.outcome.${outcome}`)} onDismiss={clearOutcome} />
      </View>
      <View style={styles.buttons}>
        {renderButton('save', { mode: 'contained-tonal', icon: 'download', onPress: save })}
        {renderButton('send', { mode: 'contained', icon: 'share-variant', onPress: send })}
      </View>
    </>
  )
}

export default function ShareScreen({ route }) {
  const { gameId } = route.params
  const resource = useSheetCard(gameId)
  return (
    <Screen title={t('share.title')}>
      <Loaded resource={resource}>
        {({ game, skaters }) => <Composer game={game} skaters={skaters} />}
      </Loaded>
    </Screen>
  )
}

const styles = StyleSheet.create({
  preview: { flex: 1, overflow: 'hidden' },
  buttons: { flexDirection: 'row', gap: spacing.m, padding: spacing.l, paddingTop: spacing.xs },
  button: { flex: 1 },
})
