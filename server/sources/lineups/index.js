export { checkLineups } from './check.js'
export { LINEUP_CREDIT, createPuckPedia } from './puckpedia/source.js'
export { watchLineups } from './watch.js'
