import { addDays, daysBetween, feedTime, gameDay, isDate } from '../dates.js'
import { GAME_TYPES } from '../feed/clock.js'
import { isFinished } from '../feed/playByPlay.js'
import { seasonBetween } from '../seasons.js'
import { beforeItBegan, settledGame } from '../timed/games.js'
import { startNight } from '../timed/night.js'
import { readArchive, readBoxScore } from './archive.js'
import { rostersOn, teamsIn } from './clubs.js'
import { guessLineups } from './lineups.js'

const DAY_MS = 24 * 60 * 60 * 1000
const SERIES_ANNOUNCED_DAYS_AHEAD = 2

const dateOf = ({ summary }) => summary.gameDate

function checkDate(date, recordings) {
  const dates = recordings.map(dateOf).sort()
  if (dates.includes(date)) return
  const next = dates.find((other) => other > date)
  // The summer after the last game is how an off-season is replayed.
  const endOfSummer = `${recordings.at(-1).summary.season % 10_000}-09-30`
  if (!next && date <= endOfSummer) return
  const nearest = next ? `The next night is ${next}` : `The first night is ${dates[0]}`
  throw new Error(`No game was played on ${date}. ${nearest}, and the last is ${dates.at(-1)}`)
}

/** Listing a playoff series long before it begins would give away who reaches it. */
function announcedBy(date, recordings) {
  const seriesOf = ({ summary }) => Math.floor(summary.id / 10)
  const horizon = addDays(date, SERIES_ANNOUNCED_DAYS_AHEAD)
  const known = new Set(recordings.filter((each) => dateOf(each) <= horizon).map(seriesOf))
  return recordings.filter(
    (each) => each.summary.gameType !== GAME_TYPES.playoffs || known.has(seriesOf(each)),
  )
}

function seasonOf(recordings, shift) {
  const datesOf = (some) => some.map((each) => addDays(dateOf(each), shift)).sort()
  const ofType = (type) => datesOf(recordings.filter(({ summary }) => summary.gameType === type))
  const [regular, playoffs] = [ofType(GAME_TYPES.regular), ofType(GAME_TYPES.playoffs)]
  // With only playoffs on record, the regular season is taken to have ended the day before.
  const dayBefore = addDays(datesOf(recordings.slice(0, 1))[0], -1)
  const season = seasonBetween(regular[0] ?? dayBefore, regular.at(-1) ?? dayBefore)
  const playoffEndDate = playoffs.at(-1) ?? season.playoffEndDate
  return { ...season, id: recordings[0].summary.season, playoffEndDate }
}

/** A recorded season with its dates moved, so that the night of `date` unfolds today. */
export async function recordedLeague({ folder, date, speed = 1, now = Date.now, ...options }) {
  if (!isDate(date)) throw new Error(`The date must be a real one, like 2023-11-04, not ${date}`)
  const recordings = readArchive(folder)
  checkDate(date, recordings)

  const today = gameDay(now())
  const shift = daysBetween(date, today)
  const moved = (game) => ({
    ...game,
    gameDate: addDays(game.gameDate, shift),
    startTimeUTC: feedTime(Date.parse(game.startTimeUTC) + shift * DAY_MS),
  })

  const earlier = recordings.filter((each) => dateOf(each) < date)
  const later = announcedBy(date, recordings).filter((each) => dateOf(each) > date)
  const thatNight = recordings.filter((each) => dateOf(each) === date).map(({ load }) => load())
  const summaries = earlier.map(({ summary }) => summary)
  const lineups = guessLineups(thatNight, summaries, new Date(now()))
  const otherDays = [
    ...earlier.map(({ load, summary }) => settledGame(() => moved(load()), moved(summary))),
    ...later.map(({ summary }) => settledGame(() => beforeItBegan(moved(summary)))),
  ]
  const league = {
    today,
    teams: teamsIn(recordings),
    seasons: [seasonOf(recordings, shift)],
    roster: rostersOn(recordings, date),
    lineup: (abbrev) => lineups.get(abbrev),
    boxScore(game) {
      const recorded = isFinished(game.summary()) ? readBoxScore(folder, game.id) : undefined
      return recorded && moved(recorded)
    },
  }

  const slate = thatNight.map((game) => ({
    game: moved(game),
    dropsAt: Date.parse(game.startTimeUTC) / 1000,
  }))
  const { nightClock, ...night } = startNight(slate, { ...options, speed, now })
  return { ...league, ...night, games: [...otherDays, ...night.tonight] }
}
