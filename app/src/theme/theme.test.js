import Color from 'color'
import { CLUBS } from '../../../server/league/clubs'
import { colors, heatColors, matchupColors, visibleColor } from '.'
import { colorDistance } from './teamColors'

const contrast = (a, b) => Color(a).contrast(Color(b))
const clubs = Object.entries(CLUBS).map(([abbrev, club]) => [abbrev, club.colour])

test.each(Object.entries(heatColors))('text on %s keeps 4.5:1', (_, { color, gradient }) => {
  for (const ground of gradient) {
    for (const ink of [color, colors.text, colors.textOnHeat]) {
      expect(contrast(ink, ground)).toBeGreaterThanOrEqual(4.5)
    }
  }
})

test.each([
  ['mutedText', 'cardBackground'],
  ['mutedText', 'chipBackground'],
  ['mutedText', 'screenBackground'],
  ['liveText', 'cardBackground'],
  ['staleText', 'stickyHeadBackground'],
  ['strugglingTier', 'cardBackground'],
  ['powerPlayText', 'powerPlayBackground'],
  ['emptyNetText', 'emptyNetBackground'],
  ['hatTrickText', 'hatTrickBackground'],
  ['selectedDayText', 'selectedDayBackground'],
  ['noticeText', 'noticeBackground'],
  ['link', 'noticeBackground'],
  ['tabBarInactive', 'tabsFill'],
])('%s on %s keeps 4.5:1', (ink, ground) => {
  expect(contrast(colors[ink], colors[ground])).toBeGreaterThanOrEqual(4.5)
})

test("every club's colour can be seen on a card, a chip and the compact head", () => {
  expect(clubs.length).toBeGreaterThanOrEqual(32)
  const grounds = [colors.cardBackground, colors.chipBackground, colors.stickyHeadBackground]
  const faint = clubs.filter(([, color]) =>
    grounds.some((ground) => contrast(visibleColor(color), ground) < 3),
  )
  expect(faint).toEqual([])
})

test('any two clubs look different on one card, Toronto and Tampa Bay included', () => {
  const alike = clubs.flatMap(([awayAbbrev, awayColor]) =>
    clubs
      .filter(([, homeColor]) => {
        const { away, home } = matchupColors(awayColor, homeColor)
        return colorDistance(away, home) < 30
      })
      .map(([homeAbbrev]) => `${awayAbbrev} at ${homeAbbrev}`),
  )
  expect(alike).toEqual([])
})
