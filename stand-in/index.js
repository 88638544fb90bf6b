export { startStandIn } from './http/host.js'
export { scriptedLeague } from './scripted/league.js'
