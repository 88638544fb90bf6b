import { isDeepStrictEqual } from 'node:util'

import { found } from './answers.js'
import { HealthReply, MetaReply } from './schemas/status.js'

const isFailing = (source) => source?.isOk === false

export const STATUS_REPLIES = {
  meta: {
    route: '/meta',
    summary: "The latest app version, the season and today's date",
    schema: MetaReply,
    build: ({ season: { season, today, progress }, status }) =>
      found({
        latestVersion: status.latestVersion,
        storeUrls: status.storeUrls,
        season,
        today,
        source: status.source,
        progress,
        leagueProblem: status.leagueProblem,
        lineups: status.lineups,
      }),
    outdatedBy: ({ before, after }) =>
      before.status.leagueProblem !== after.status.leagueProblem ||
      !isDeepStrictEqual(before.status.lineups, after.status.lineups),
  },

  health: {
    route: '/health',
    summary: "The season's progress and each source's health",
    schema: HealthReply,
    build: ({ season, status: { sources, lineupHealth } }) =>
      found({
        status: [...Object.values(sources), lineupHealth].some(isFailing) ? 'degraded' : 'ok',
        ...season.progress,
        sources: { ...sources, lineups: lineupHealth },
      }),
    outdatedBy: () => true,
  },
}
