import { StyleSheet, View } from 'react-native'
import { radius } from '../theme'
import { useTeamColor } from './useTeamColors'

/** A thin bar in a team's colour, as tall as the row it stands in. */
export function TeamEdge({ teamId, style }) {
  return <View style={[styles.edge, style, { backgroundColor: useTeamColor(teamId) }]} />
}

const styles = StyleSheet.create({
  edge: { width: 4, alignSelf: 'stretch', borderRadius: radius.pill },
})
