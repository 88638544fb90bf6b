export { checkLineups } from './check.js'
export { createPuckPedia } from './puckpedia/source.js'
export { watchLineups } from './watch.js'
