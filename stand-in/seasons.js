import { addDays } from './dates.js'

const PRESEASON_DAYS = 14
const PLAYOFF_DAYS = 60

/** A season in the fields of the `schedule` reply, from the bounds of its regular season. */
export function seasonBetween(regularSeasonStartDate, regularSeasonEndDate) {
  const [year, month] = regularSeasonStartDate.split('-').map(Number)
  const firstYear = month >= 7 ? year : year - 1
  return {
    id: Number(`${firstYear}${firstYear + 1}`),
    preSeasonStartDate: addDays(regularSeasonStartDate, -PRESEASON_DAYS),
    regularSeasonStartDate,
    regularSeasonEndDate,
    playoffEndDate: addDays(regularSeasonEndDate, PLAYOFF_DAYS),
  }
}

/** The season that is on at `date`, or else the next one, or else the last. */
export const seasonOn = (seasons, date) =>
  seasons.find((season) => date <= season.playoffEndDate) ?? seasons.at(-1)
