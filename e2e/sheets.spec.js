import { scriptedLeague } from '../stand-in/index.js'
import { expect, test } from './fixtures.js'
import { cardOf } from './gamesPage.js'

const openSheet = (page, { url }, game, sheet) => page.goto(`${url}/app/games/${game.id}/${sheet}`)

test('acceptance 11: one assist reads "1 Assist" in the Summary, and two "2 Assists"', async ({
  page,
  serve,
}) => {
  const league = scriptedLeague()
  const [scorer, centre, winger] = ['RW1', 'C1', 'LW1'].map((slot) => league.player('TOR', slot))
  const game = league.addGame({ away: 'BOS', home: 'TOR' })
  game.at(1, '15:00').goal(scorer, { assists: [centre, winger] })
  game.at(2, '09:30').goal(scorer, { assists: [centre] })
  game.at(3, '00:00').finish()
  await page.goto((await serve(league)).url)
  await cardOf(page, game).open()
  await page.getByRole('button', { name: 'Summary' }).click()

  const rows = (list) => page.getByTestId(`summary-${list}`).getByRole('button')
  await expect(rows('playmakers')).toHaveText([
    `${centre.name}TOR2 Assists`,
    `${winger.name}TOR1 Assist`,
  ])
  await expect(rows('scorers')).toHaveText([
    `${scorer.name}TOR · 1st 5:00 From ${centre.name}, ${winger.name}0–1`,
    `${scorer.name}TOR · 2nd 10:30 · 2 Goals From ${centre.name}0–2`,
  ])
  await expect(rows('shotLeaders')).toHaveText([/2 Shots$/])
  await expect(rows('pointProducers')).toHaveText([/2 Points$/, /2 Points$/, /1 Point$/])
})

test('a game settled by a shootout alone names its winner', async ({ page, serve }) => {
  const league = scriptedLeague()
  const game = league.addGame({ away: 'BOS', home: 'TOR' })
  game.shootout([league.player('TOR', 'C1'), 'goal'], [league.player('BOS', 'C1'), 'shot']).finish()
  await openSheet(page, await serve(league), game, 'summary')

  await expect(page.getByTestId('summary-scorers')).toContainText(/TOR won the shootout.*0–1$/)
  await expect(page.getByTestId('summary-playmakers')).toContainText('No assists.')
})

test('the Lineup sheet fills in for each team as its lines are released', async ({
  page,
  serve,
}) => {
  const league = scriptedLeague()
  const game = league.addGame({ away: 'BOS', home: 'TOR' })
  await openSheet(page, await serve(league), game, 'lineup')
  await expect(page.getByText('Lineup not yet released.')).toBeVisible()

  league.releaseLineup('TOR', {}, { starter: 'Confirmed' })
  const toronto = page.getByTestId(`lineup-${game.homeId}`)
  await expect(toronto.getByRole('button')).toHaveCount(20)
  await expect(toronto.getByRole('button').nth(2)).toHaveAccessibleName(
    `${league.player('TOR', 'RW1').name}, right wing line 1`,
  )
  await expect(toronto.getByRole('button', { name: 'Probable starter' })).toContainText(
    league.player('TOR', 'G1').name,
  )
  await expect(toronto).toContainText(/Updated .*\d:\d\d/)
  await expect(page.getByTestId(`lineup-${game.awayId}`)).toContainText('Lineup not yet released.')
  await expect(page.getByText('Lineups: PuckPedia', { exact: true })).toBeVisible()
})

test('a demo’s lineups are said to be simulated', async ({ page, serve }) => {
  const league = scriptedLeague()
  const game = league.addGame({ away: 'BOS', home: 'TOR' })
  await openSheet(page, await serve(league, { source: 'demo' }), game, 'lineup')
  await expect(page.getByText(/Lineups: PuckPedia.*simulated/)).toBeVisible()
})

test('the Preview has goal streaks and the starter, or says that there are none', async ({
  page,
  serve,
}) => {
  const league = scriptedLeague()
  const sniper = league.player('TOR', 'RW1')
  league.history(sniper, [{ sog: 2 }, { sog: 4, goals: 1 }, { sog: 4, goals: 1 }])
  league.releaseLineup('SEA', {}, { starter: 'Confirmed' })
  const game = league.addGame({ away: 'SEA', home: 'TOR' })
  await openSheet(page, await serve(league), game, 'preview')

  const toronto = page.getByTestId(`preview-${game.homeId}`)
  await expect(toronto.getByRole('button').first()).toHaveText(`${sniper.name}2 Games`)
  await expect(toronto).toContainText('No starter has been named yet.')
  await expect(toronto).toContainText(league.player('TOR', 'G2').name)

  const seattle = page.getByTestId(`preview-${game.awayId}`)
  await expect(seattle).toContainText('Probable goalie')
  await expect(seattle.getByRole('button').last()).toHaveText(
    `${league.player('SEA', 'G1').name}3 games played.800 SV%`,
  )

  game.swapGoalie('SEA').shot(sniper)
  await expect(seattle).toContainText(`Starter${league.player('SEA', 'G2').name}`)
  await expect(toronto).toContainText('The starter isn’t known.')
})

test('the Guide opens from a header, with the thresholds, slots and acronyms', async ({
  page,
  serve,
}) => {
  await page.goto((await serve(scriptedLeague())).url)
  await page.getByRole('button', { name: 'Guide' }).click()

  for (const text of ['Heating Up3 or more', 'Hot4 or more', 'On Fire5 or more']) {
    await expect(page.getByText(text, { exact: true })).toBeVisible()
  }
  for (const term of ['RW1', '.930 or better', 'SOG', 'SSLG', 'PP', 'EN', 'SV%', 'PPG']) {
    await expect(page.getByText(term, { exact: true }).last()).toBeVisible()
  }
  await expect(page.getByText('It shows who is pressing')).toBeVisible()
})

test('the Guide has each of a card’s marks beside its meaning', async ({ page, serve }) => {
  await page.goto((await serve(scriptedLeague())).url)
  await page.getByRole('button', { name: 'Guide' }).click()
  const sample = (hasText) => page.getByTestId('guide-sample').filter({ hasText })
  for (const markAndMeaning of [
    /TOR26-15-8.*wins, losses/,
    /PP 5-on-3 2:00.*Five skaters against three/,
    /Name4.*the number is his shots/,
    /Goal TOR.*for a minute/,
    /May have started.*start time has passed/,
    /Shots as of 7:42.*counts are still those of this time/,
    /Stale · 3 min.*over 60 seconds/,
    /Last 3: 4\.7.*his last three/,
    /7 attempts.*missed and blocked/,
    /In the box.*a penalty/,
    /Ejected.*game misconduct/,
  ]) {
    await expect(sample(markAndMeaning)).toBeVisible()
  }
  // The periods, and a path for each of its three kinds of mark.
  await expect(sample(/A tick.*dot.*ring/).locator('path')).toHaveCount(4)
  await expect(page.getByTestId('rink')).toHaveAccessibleName(/1 goal, 2 saved, 1 missed/)
  await expect(page.getByTestId('game-warning')).toHaveCount(0)
})

test("the Preview counts no goalie's games and denies no streak until the games are read", async ({
  page,
  serve,
}) => {
  const league = scriptedLeague()
  league.history(league.player('TOR', 'RW1'), [{ sog: 2 }], { endingOn: -5 })
  const game = league.addGame({ away: 'SEA', home: 'TOR' })
  const prepare = (standIn) => standIn.failWith('serverError', { match: /play-by-play/ })
  await openSheet(page, await serve(league, { prepare }), game, 'preview')

  const { name } = league.player('TOR', 'G1')
  await expect(page.getByRole('button', { name })).toHaveText(`${name}— SV%`)
  await expect(page.getByText('Still loading recent games.')).toHaveCount(2)
  await expect(page.getByText('Nobody is on a goal streak.')).toHaveCount(0)
})

test('the Summary has an uncredited goal, says who else is tied, and lists the goalies', async ({
  page,
  serve,
}) => {
  const league = scriptedLeague()
  const game = league.addGame({ away: 'BOS', home: 'TOR' })
  for (const slot of ['C1', 'C2', 'C3', 'C4', 'LW1']) game.shot(league.player('BOS', slot))
  game.at(2, '10:00').goal(null, { team: 'TOR' })
  game.at(3, '00:00').finish()
  await openSheet(page, await serve(league), game, 'summary')

  await expect(page.getByTestId('summary-scorers')).toContainText(
    'Goal not yet creditedTOR · 2nd 10:000–1',
  )
  await expect(page.getByTestId('summary-pointProducers')).toContainText('Not known yet.')
  await expect(page.getByTestId('summary-shotLeaders')).toContainText('2 more tied with 1 Shot')
  await expect(page.getByTestId('summary-goalies')).toContainText(
    `${league.player('TOR', 'G1').name}TOR · 5 saves on 5 shots · Elite1.000 SV%`,
  )
})

const puckPediaDown = (standIn) => standIn.failWith('serverError', { match: /^\/(?!v1)/ })

for (const [what, sentence, { script, options, id }] of [
  ['a final game', 'No lineup was recorded', { script: (game) => game.at(3, '00:00').finish() }],
  ['a postponed game', 'This game was postponed.', { script: (game) => game.postpone() }],
  ['an unknown game', 'No game of this season has that id.', { id: '2023029999' }],
  [
    'a game with PuckPedia down',
    'can’t be read right now',
    { options: { prepare: puckPediaDown } },
  ],
  ['a server without lineups', 'turned off', { options: { settings: { PUCKPEDIA_URL: '' } } }],
]) {
  test(`the Lineup of ${what} promises nothing`, async ({ page, serve }) => {
    const league = scriptedLeague()
    const game = league.addGame({ away: 'BOS', home: 'TOR' })
    script?.(game)
    await openSheet(page, await serve(league, options), { id: id ?? game.id }, 'lineup')
    await expect(page.getByText(sentence).last()).toBeVisible({ timeout: 40_000 })
    await expect(page.getByText(/not yet released|appear here/)).toHaveCount(0)
  })
}

test('after puck drop the Lineup has the starter, and every man who dressed', async ({
  page,
  serve,
}) => {
  const league = scriptedLeague()
  const game = league.addGame({ away: 'BOS', home: 'TOR' })
  const [scratched, callUp] = ['RW2', 'RW5'].map((slot) => league.player('TOR', slot))
  league.releaseLineup('TOR', {}, { starter: 'Confirmed' })
  await openSheet(page, await serve(league), game, 'lineup')
  const toronto = page.getByTestId(`lineup-${game.homeId}`)
  await expect(toronto).toContainText(scratched.name)

  game.scratch(scratched).dress(callUp, 'TOR').shot(league.player('BOS', 'C1'))
  await expect(toronto).toContainText(`Also dressedRW · #${callUp.number}${callUp.name}`)
  await expect(toronto.getByRole('button')).toHaveCount(20)
  await expect(toronto.getByText('Starter', { exact: true })).toBeVisible()
  await expect(toronto).not.toContainText(scratched.name)
})

test.describe('in Stockholm', () => {
  test.use({ timezoneId: 'Europe/Stockholm', locale: 'en-GB' })

  test('a sheet gives the date that goes with its start time', async ({ page, serve }) => {
    const league = scriptedLeague()
    const game = league.addGame({ away: 'BOS', home: 'TOR', startTime: '2099-01-08T00:00:00Z' })
    await openSheet(page, await serve(league), game, 'preview')
    await expect(page.getByText(/^8 Jan · .*0?1:00$/)).toBeVisible()
  })
})
