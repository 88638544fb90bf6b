// How the chances compare with what happened, and with the figures that fans use in their place.
import { PERIOD_SECONDS, RECENT_GAMES, mean, seasonSslg, sum } from '#rules'

import { forecasterOf } from './fitting.js'

const JUDGED_TARGETS = [2, 3, 4, 5]
const DROUGHT_BANDS = [
  [0, 9],
  [10, 19],
  [20, 29],
  [30, Infinity],
]

export const MOMENTS = {
  'before the game': (time) => time === 0,
  'after one period': (time) => time === PERIOD_SECONDS,
  'after two periods': (time) => time === 2 * PERIOD_SECONDS,
  'from 50:00 on': (time) => time >= 2.5 * PERIOD_SECONDS,
}

export const hasTenGames = ({ history }) => history.log.length >= RECENT_GAMES

function poissonAtLeast(needed, expected) {
  let exactly = Math.exp(-expected)
  let more = 1
  for (let count = 1; count <= needed; count++) {
    more -= exactly
    exactly *= expected / count
  }
  return more
}

/** Each target still open at the chosen moments, with what every method said of it. */
export function casesOf(appearances, model, isMoment) {
  return appearances.flatMap((appearance) => {
    const chancesAt = forecasterOf(appearance, model)
    const shots = appearance.history.log.map(({ sog }) => sog)
    const looks = appearance.looks.filter(({ time }) => isMoment(time))
    return looks.flatMap((look) => {
      const chances = chancesAt(look)
      const played = Math.min(1, look.time / (3 * PERIOD_SECONDS))
      return JUDGED_TARGETS.filter((target) => target > look.sog).map((target) => ({
        happened: Number(appearance.sog >= target),
        chance: chances[target - 1],
        fans:
          look.time === 0
            ? mean(shots.slice(0, RECENT_GAMES).map((sog) => Number(sog >= target)))
            : poissonAtLeast(target - look.sog, (look.sog * (1 - played)) / played),
        poisson: poissonAtLeast(target - look.sog, mean(shots) * (1 - played)),
      }))
    })
  })
}

/** `fans` is his last-10 hit rate before the game, and "on pace" during it. */
export function brierScores(cases) {
  const scoreOf = (method) => mean(cases.map((each) => (each[method] - each.happened) ** 2))
  const [chance, fans, poisson] = ['chance', 'fans', 'poisson'].map(scoreOf)
  return { cases: cases.length, chance, fans, poisson, 'chance / fans': chance / fans }
}

/** What was said and what happened, in each tenth of the range with `fewestCases`. */
export function calibration(cases, fewestCases = 1000) {
  const tenths = Array.from({ length: 10 }, (_, tenth) =>
    cases.filter(({ chance }) => Math.floor(chance * 10) === tenth),
  )
  return tenths
    .filter((within) => within.length >= fewestCases)
    .map((within) => ({
      cases: within.length,
      said: mean(within.map(({ chance }) => chance)),
      happened: mean(within.map(({ happened }) => happened)),
    }))
}

export const widestGap = (cases) =>
  Math.max(...calibration(cases).map(({ said, happened }) => Math.abs(said - happened)))

/** How men did in a game, by the shots since their last goal that they brought to it. */
export function droughts(appearances) {
  return DROUGHT_BANDS.map(([from, to]) => {
    const within = appearances.filter(
      ({ history }) => seasonSslg(history) >= from && seasonSslg(history) <= to,
    )
    const shots = sum(within.map(({ sog }) => sog))
    return {
      'SSLG from': from,
      games: within.length,
      'shots a game': shots / within.length,
      'goals a shot': sum(within.map(({ goals }) => goals)) / shots,
      'games with a goal': mean(within.map(({ goals }) => Number(goals > 0))),
    }
  })
}
