import { createSelector } from '@reduxjs/toolkit'
import { useSelector } from 'react-redux'
import { selectTeam } from '../redux'
import { matchupColors, visibleColor } from '../theme'

const clubColor = (state, teamId) => selectTeam(state, teamId)?.colour

const selectTeamColor = createSelector(clubColor, (color) => visibleColor(color))

export const selectMatchupColors = createSelector(
  (state, awayId) => clubColor(state, awayId),
  (state, awayId, homeId) => clubColor(state, homeId),
  matchupColors,
)

/** A team's colour, light enough to be seen. */
export const useTeamColor = (teamId) => useSelector((state) => selectTeamColor(state, teamId))

/** `{ away, home }` colours for a game, which differ even between clubs of like colour. */
export const useMatchupColors = ({ awayId, homeId }) =>
  useSelector((state) => selectMatchupColors(state, awayId, homeId))
