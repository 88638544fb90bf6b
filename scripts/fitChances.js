// Fits the constants of rules/shotRates.js and rules/chances.js, and measures them, on a recorded
// season. docs/rules.md and the Guide (CHANCES_CHECK) quote its figures.
import { program } from 'commander'

import { SHIPPED_MODEL, errorOf, fit } from './chances/fitting.js'
import {
  MOMENTS,
  brierScores,
  calibration,
  casesOf,
  droughts,
  hasTenGames,
  widestGap,
} from './chances/measures.js'
import { readAppearances } from './chances/recordedSeason.js'

const FIT_ROUNDS = 4
/** These come from how often games reach overtime. Fitted to shots, they drift far from it. */
const NOT_FITTED = ['tieSeconds', 'comebackChance']

/** Each change to the model, with the constants that may move to make up for it. */
const TRIALS = {
  'without attempts': [{ attemptsWeight: 0 }, ['startingGames', 'fade']],
  'without the reserves’ discount': [{ reserveDiscount: 0 }, ['startingGames']],
  'without the opponent': [{ opponentStartingGames: 1e9 }, []],
  'without home ice': [{ homeEdge: 0 }, []],
  'without tonight’s attempts': [{ startingAttempts: 1e9 }, ['shape']],
  'without the score': [{ leadingSeconds: 0, trailingSeconds: 0 }, ['shape']],
  'without the second period’s pace': [
    { secondPeriodGain: 0 },
    ['leadingSeconds', 'trailingSeconds'],
  ],
  'without a likely overtime': [
    { tieSeconds: 1e-9, comebackChance: 0 },
    ['leadingSeconds', 'trailingSeconds'],
  ],
  'without the stars’ share of overtime': [{ starBias: 0 }, ['threeOnThreePace']],
  'with power plays': [{ powerPlayWeight: 0.4 }, ['powerPlayWeight']],
  'with ice time': [{ iceTimeWeight: 0.2 }, ['iceTimeWeight', 'fade']],
}

function show(title, rows) {
  const rounded = (key, value) => (typeof value === 'number' ? Number(value.toFixed(4)) : value)
  console.log(`\n${title}`)
  console.table(JSON.parse(JSON.stringify(rows, rounded)))
}

const mapValues = (object, make) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, make(value)]))

function showTrials(model, parts) {
  const errors = new Map(Object.values(parts).map((part) => [part, errorOf(part, model)]))
  const rows = mapValues(TRIALS, ([change, names]) => {
    const tried = fit(parts.fitted, { ...model, ...change }, { names, rounds: 2 })
    return mapValues(parts, (part) => 100 * (errorOf(part, tried) / errors.get(part) - 1))
  })
  show('Change in error, in percent', rows)
}

function showScores(title, appearances, model) {
  if (appearances.length === 0) return
  const rows = mapValues(MOMENTS, (isMoment) => {
    const cases = casesOf(appearances, model, isMoment)
    return { ...brierScores(cases), 'widest gap': widestGap(cases) }
  })
  show(`Brier scores: ${title}`, rows)
}

program
  .argument('<folder>', 'a recorded season, with play-by-play/ and for ice time boxscore/')
  .option('--fit', 'fit the constants afresh on the games before New Year')
  .option('--trials', 'measure what each part of the model is worth')
  .parse()

const all = readAppearances(program.args[0])
const isFitted = ({ game }) => game.date.startsWith(String(game.seasonId).slice(0, 4))
const fitted = all.filter(isFitted)
const judged = all.filter((each) => !isFitted(each))
const judgedIn = (type) => judged.filter((each) => each.game.type === type && hasTenGames(each))

let model = SHIPPED_MODEL
if (program.opts().fit) {
  const names = Object.keys(model).filter((name) => !NOT_FITTED.includes(name))
  model = fit(fitted, model, { names, rounds: FIT_ROUNDS })
}
show('Constants', model)
if (program.opts().trials) showTrials(model, { fitted, judged })

showScores('the regular season from New Year', judgedIn('regular'), model)
showScores('the playoffs', judgedIn('playoffs'), model)
const newcomers = all.filter((each) => each.history.log.length > 0 && !hasTenGames(each))
showScores('men with one to nine earlier games, fitted games included', newcomers, model)
for (const moment of ['before the game', 'after one period']) {
  show(
    `From New Year, ${moment}`,
    calibration(casesOf(judgedIn('regular'), model, MOMENTS[moment])),
  )
}
show(
  'The playoffs, before the game',
  calibration(casesOf(judgedIn('playoffs'), model, MOMENTS['before the game'])),
)
const regulars = all.filter(hasTenGames)
show('Forwards by SSLG', droughts(regulars.filter(({ player }) => player.position !== 'D')))
show('Defencemen by SSLG', droughts(regulars.filter(({ player }) => player.position === 'D')))
