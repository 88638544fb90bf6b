import { periodSeconds } from '../feed/clock.js'
import { feedPlace, feedPlay, isShootout, tally } from '../feed/plays.js'
import { SIDES } from '../feed/situation.js'

const PLAY_TYPES = {
  shot: 'shot-on-goal',
  goal: 'goal',
  blocked: 'blocked-shot',
  missed: 'missed-shot',
  penalty: 'penalty',
  hit: 'hit',
}

const PENALTIES = {
  minor: { typeCode: 'MIN', duration: 2, descKey: 'tripping' },
  doubleMinor: { typeCode: 'MIN', duration: 4, descKey: 'high-sticking-double-minor' },
  bench: { typeCode: 'BEN', duration: 2, descKey: 'too-many-men-on-the-ice' },
  major: { typeCode: 'MAJ', duration: 5, descKey: 'fighting' },
  misconduct: { typeCode: 'MIS', duration: 10, descKey: 'misconduct' },
  gameMisconduct: { typeCode: 'GAM', duration: 10, descKey: 'game-misconduct' },
  match: { typeCode: 'MAT', duration: 15, descKey: 'match-penalty' },
  penaltyShot: { typeCode: 'PS', duration: 0, descKey: 'ps-hooking-on-breakaway' },
  placeholder: { typeCode: 'MIN', duration: 2, descKey: 'minor' },
}

const idOf = (player) => (player ? Number(player.id) : undefined)

function attemptDetails(event) {
  const { kind, player, assists = [], ownGoal, shotType, x = 65, y = 0 } = event
  const common = {
    ...(x !== null && feedPlace({ x, y }, event.side, event.period)),
    shotType: ownGoal ? undefined : (shotType ?? undefined),
    goalieInNetId: kind === 'blocked' ? undefined : idOf(event.goalie),
  }
  if (kind !== 'goal') return { ...common, shootingPlayerId: idOf(player) }
  return {
    ...common,
    scoringPlayerId: idOf(player),
    assist1PlayerId: idOf(assists[0]),
    assist2PlayerId: idOf(assists[1]),
  }
}

function details(event) {
  const { kind, player, type = 'minor', servedBy } = event
  if (kind === 'hit') return { hittingPlayerId: idOf(player) }
  if (kind !== 'penalty') return attemptDetails(event)
  return { ...PENALTIES[type], committedByPlayerId: idOf(player), servedByPlayerId: idOf(servedBy) }
}

const byGameTime = (a, b) => a.period - b.period || b.secondsLeft - a.secondsLeft

/** A script's events as the feed's plays, in game order. */
export function toPlays(events, { teams, gameType }) {
  const plays = events.toSorted(byGameTime).map((event, index) =>
    feedPlay(gameType, {
      ...event,
      sortOrder: (index + 1) * 10,
      type: PLAY_TYPES[event.kind],
      elapsed: periodSeconds(event.period, gameType) - event.secondsLeft,
      details: { ...details(event), eventOwnerTeamId: teams[event.side].id },
    }),
  )
  plays.forEach((play, index) => {
    const [away, home] = SIDES.map((side) => tally(plays.slice(0, index + 1), teams[side].id))
    if (play.typeDescKey === 'goal') {
      Object.assign(play.details, { awayScore: away.score, homeScore: home.score })
    } else if (play.typeDescKey === 'shot-on-goal') {
      Object.assign(play.details, { awaySOG: away.sog, homeSOG: home.sog })
    }
  })
  return plays
}

/** A side's `score` and `sog`. The header knows of plays that are late or still lack a shot type. */
export function headerTotals(events, side, { teams, gameType, finished }) {
  const known = events.map((event) => ({ ...event, shotType: 'wrist' }))
  const plays = toPlays(known, { teams, gameType })
  const { score, sog } = tally(plays, teams[side].id)
  const shootoutLead = plays
    .filter((play) => isShootout(play) && play.typeDescKey === 'goal')
    .reduce((lead, play) => lead + (play.details.eventOwnerTeamId === teams[side].id ? 1 : -1), 0)
  return { score: score + Number(finished && shootoutLead > 0), sog }
}
