import { createSelector } from '@reduxjs/toolkit'
import { useSelector } from 'react-redux'
import { selectMatchupColors } from '../../../../components'
import { selectGame, selectTeam } from '../../../../redux'

const sideOf = (game, teamId) => (teamId === game?.homeId ? 'home' : 'away')

function selectAbbrev(state, gameId, teamId) {
  const game = selectGame(state, gameId)
  return game?.[`${sideOf(game, teamId)}Abbrev`]
}

function selectColor(state, gameId, teamId) {
  const game = selectGame(state, gameId)
  return selectMatchupColors(state, game?.awayId, game?.homeId)[sideOf(game, teamId)]
}

const selectRowTeam = createSelector(
  selectAbbrev,
  (state, gameId, teamId) => selectTeam(state, teamId)?.name,
  selectColor,
  (abbrev, name, color) => ({ abbrev, name: name ?? abbrev, color }),
)

/** A player's team as this card shows it: `{ abbrev, name, color }`. */
export const useRowTeam = ({ gameId, teamId }) =>
  useSelector((state) => selectRowTeam(state, gameId, teamId))
