import { useNavigation } from '@react-navigation/native'
import { RowButton } from './RowButton'

export function useOpenPlayer() {
  const navigation = useNavigation()
  return (playerId) => navigation.navigate('PlayerDetail', { playerId })
}

/** Anything that opens Player detail when tapped. */
export function PlayerLink({ playerId, ...props }) {
  const openPlayer = useOpenPlayer()
  return <RowButton onPress={() => openPlayer(playerId)} {...props} />
}
