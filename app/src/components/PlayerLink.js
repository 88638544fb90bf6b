import { useNavigation } from '@react-navigation/native'
import { RowButton } from './RowButton'

/** Anything that opens Player detail when tapped. */
export function PlayerLink({ playerId, ...props }) {
  const navigation = useNavigation()
  return <RowButton onPress={() => navigation.navigate('PlayerDetail', { playerId })} {...props} />
}
