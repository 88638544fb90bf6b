export { LIKE_THE_LEAGUE, startStandIn } from './http/host.js'
export { recordedLeague } from './recorded/league.js'
export { scriptedLeague } from './scripted/league.js'
export { simulatedLeague } from './simulated/league.js'
