import cards from './CardsSlice'
import connection from './ConnectionSlice'
import games from './GamesSlice'
import gamesTab from './GamesTabSlice'
import leaders from './LeadersSlice'
import lineups from './LineupsSlice'
import meta from './MetaSlice'
import playerSeasons from './PlayerSeasonsSlice'
import players from './PlayersSlice'
import previews from './PreviewsSlice'
import { sourceChanged } from './sharedActions'
import standings from './StandingsSlice'
import teams from './TeamsSlice'

const forOneSource = (reducer) => (state, action) =>
  reducer(sourceChanged.match(action) ? undefined : state, action)

/** Everything that can be read from the server again. */
export const cacheReducers = {
  connection,
  meta,
  teams: forOneSource(teams),
  games: forOneSource(games),
  gamesTab: forOneSource(gamesTab),
  cards: forOneSource(cards),
  leaders: forOneSource(leaders),
  players: forOneSource(players),
  playerSeasons: forOneSource(playerSeasons),
  standings: forOneSource(standings),
  lineups: forOneSource(lineups),
  previews: forOneSource(previews),
}
