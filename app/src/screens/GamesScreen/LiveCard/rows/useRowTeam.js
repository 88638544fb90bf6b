import { useSelector } from 'react-redux'
import { useMatchupColors } from '../../../../components'
import { selectTeam } from '../../../../redux'
import { useGameFields } from '../useGameFields'

/** A player's team as this card shows it: `{ abbrev, name, color }`. */
export function useRowTeam({ gameId, teamId }) {
  const game = useGameFields(gameId, ['awayId', 'homeId', 'awayAbbrev', 'homeAbbrev'])
  const name = useSelector((state) => selectTeam(state, teamId)?.name)
  const side = teamId === game.homeId ? 'home' : 'away'
  const abbrev = game[`${side}Abbrev`]
  return { abbrev, name: name ?? abbrev, color: useMatchupColors(game)[side] }
}
