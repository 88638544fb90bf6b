import { feedTime } from '../dates.js'
import { clock, GAME_TYPES, periodSeconds, REGULATION_PERIODS } from './clock.js'

const BROADCASTS = [
  { id: 282, market: 'N', countryCode: 'CA', network: 'SN', sequenceNumber: 21 },
  { id: 329, market: 'N', countryCode: 'US', network: 'ESPN+', sequenceNumber: 16 },
  { id: 281, market: 'N', countryCode: 'CA', network: 'TVAS', sequenceNumber: 109 },
]

export const logo = (abbrev, shade = 'light') =>
  `https://assets.nhle.com/logos/nhl/svg/${abbrev}_${shade}.svg`

export const isFinished = ({ gameState }) => ['OVER', 'FINAL', 'OFF'].includes(gameState)

const teamHeader = ({ id, abbrev, name, place }) => ({
  id,
  commonName: { default: name },
  abbrev,
  score: 0,
  logo: logo(abbrev),
  darkLogo: logo(abbrev, 'dark'),
  placeName: { default: place },
  placeNameWithPreposition: { default: place, fr: `de ${place}` },
})

export const rosterSpot = (player, team, season) => ({
  teamId: team.id,
  playerId: Number(player.id),
  firstName: { default: player.firstName },
  lastName: { default: player.lastName },
  sweaterNumber: player.number,
  positionCode: player.position,
  headshot: `https://assets.nhle.com/mugs/nhl/${season}/${team.abbrev}/${player.id}.png`,
})

/** The `play-by-play` reply of a game that has not begun. Every later state is built on it. */
export const unplayedGame = ({ id, season, gameType, gameDate, startTime, away, home }) => ({
  id,
  season,
  gameType,
  limitedScoring: false,
  gameDate,
  venue: { default: `${home.place} Arena` },
  venueLocation: { default: home.place },
  startTimeUTC: feedTime(startTime),
  easternUTCOffset: '-05:00',
  venueUTCOffset: '-05:00',
  tvBroadcasts: BROADCASTS,
  gameState: 'FUT',
  gameScheduleState: 'OK',
  awayTeam: teamHeader(away),
  homeTeam: teamHeader(home),
  shootoutInUse: gameType !== GAME_TYPES.playoffs,
  otInUse: true,
  clock: clock(periodSeconds(1)),
  displayPeriod: 1,
  maxPeriods: 5,
  plays: [],
  rosterSpots: [],
  regPeriods: REGULATION_PERIODS,
})

export const gameOutcome = ({ periodType, otPeriods }) => ({
  lastPeriodType: periodType,
  otPeriods,
})
