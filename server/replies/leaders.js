import { composeFinished, composeUpcoming } from '../cards/dayLeaders.js'
import { found, notFound, notYet } from './answers.js'
import { ON_A_DATE } from './games.js'
import { FinishedLeadersReply, LeadersReply, UpcomingLeadersReply } from './schemas/games.js'

const UNREAD_SCORES = notYet("The league's scores have not been read yet.")

/** `compose(cards, season)` ranks the skaters of those games of a nearby day that are in `state`. */
const aboutDay = (state, compose) => ({
  ...ON_A_DATE,
  ids: ({ season }) => ['today', ...season.nearby.dates],
  build({ season, cards }, asked) {
    const date = asked === 'today' ? season.today : asked
    if (!season.nearby.dates.includes(date)) return undefined
    const dayCards = season.nearby.days.get(date)?.flatMap(({ id }) => cards.get(id) ?? [])
    return dayCards ? found({ date, ...compose(dayCards, season) }) : UNREAD_SCORES
  },
  missing: () => notFound('Leaders are kept for yesterday, today and tomorrow.'),
  outdatedBy({ before, cards }) {
    const isNews = ({ game }) => {
      const was = before.cards.get(game.id)?.game
      const hasChanged = (field) => game[field] !== was?.[field]
      return (
        [game.state, was?.state].includes(state) &&
        ['state', 'rowsRevision', 'lineupUpdatedAt'].some(hasChanged)
      )
    }
    return cards.filter(isNews).flatMap(({ game }) => ['today', game.date])
  },
})

export const LEADER_REPLIES = {
  leaders: {
    route: '/leaders',
    summary: 'Shooters across the games in progress',
    schema: LeadersReply,
    build: ({ season, leaders }) =>
      season.nearby.days.has(season.today) ? found(leaders) : UNREAD_SCORES,
    outdatedBy: ({ before, after }) => before.leaders !== after.leaders,
  },

  upcomingLeaders: {
    route: '/leaders/upcoming',
    summary: "The likeliest shooters of a day's unstarted games",
    schema: UpcomingLeadersReply,
    ...aboutDay('scheduled', composeUpcoming),
  },

  finishedLeaders: {
    route: '/leaders/finished',
    summary: "Shooters across a day's finished games",
    schema: FinishedLeadersReply,
    ...aboutDay('final', composeFinished),
  },
}
