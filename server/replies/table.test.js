import { expect, test, vi } from 'vitest'

import { bostonAtToronto } from '../testing/stories.js'
import { REPLIES, allKeys, buildReply, outdatedKeys } from './index.js'

const watchers = vi.hoisted(() => [])
vi.mock('./replyCache.js', async (original) => {
  const real = await original()
  function createReplyCache() {
    const cache = real.createReplyCache()
    function take(snapshot, pushes) {
      for (const watch of watchers) watch(snapshot)
      cache.take(snapshot, pushes)
    }
    return { ...cache, take }
  }
  return { createReplyCache }
})

test('every entry says what outdates it, and answers an old snapshot as it did at the time', async () => {
  let rematch
  const { stack, league, game, winger, centre } = await bostonAtToronto({
    script({ league, winger }) {
      league.history(winger, [{ sog: 3 }], { endingOn: -3 })
      rematch = league.addGame({ away: 'TOR', home: 'BOS', day: 1 })
    },
  })
  const ids = [undefined, 'today', game.date, rematch.date, game.id, rematch.id, winger.id]
  const repliesOf = (snapshot) =>
    Object.fromEntries(
      allKeys(snapshot)
        .filter((key) => ids.includes(key.split('/')[1]))
        .map((key) => [key, JSON.stringify(buildReply(snapshot, key))]),
    )
  const night = []
  watchers.push((snapshot) => night.push({ snapshot, replies: repliesOf(snapshot) }))
  const hisRowShows = (figures) => expect.poll(() => stack.row(game, winger)).toMatchObject(figures)

  league.releaseLineup('TOR')
  await hisRowShows({ slot: 'RW1' })
  const goal = game.at(2, '10:00').goal(winger)
  await hisRowShows({ goals: 1 })
  game.amend(goal, { player: centre })
  await hisRowShows({ goals: 0 })
  game.at(3, '01:00').shot(winger)
  game.finish()
  await expect.poll(() => stack.stats(winger)).toMatchObject({ gp: 2 })
  await stack.stop()

  const kinds = Object.keys(night[0].replies).map((key) => key.split('/')[0])
  expect(new Set(kinds)).toEqual(new Set(Object.keys(REPLIES)))
  for (const [index, { snapshot, replies }] of night.entries()) {
    expect(repliesOf(snapshot)).toEqual(replies)
    const before = night[index - 1]
    if (before?.snapshot.season !== snapshot.season) continue
    const outdated = outdatedKeys(before.snapshot, snapshot)
    const hasChanged = (key) => replies[key] !== before.replies[key]
    expect(
      Object.keys(replies).filter((key) => hasChanged(key) && !outdated.includes(key)),
    ).toEqual([])
  }
})
