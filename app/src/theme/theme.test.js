import Color from 'color'
import { CLUBS } from '../../../server/sources/league/clubs'
import { colors, heatColors, matchupColors, teamKit, visibleColor } from '.'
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
  ['mutedText', 'screenFill'],
  ['liveText', 'cardBackground'],
  ['staleText', 'stickyHeadBackground'],
  ['strugglingTier', 'cardBackground'],
  ['powerPlayText', 'powerPlayBackground'],
  ['emptyNetText', 'emptyNetBackground'],
  ['hatTrickText', 'hatTrickBackground'],
  ['chosenPillText', 'chosenPillBackground'],
  ['statusTagText', 'statusTagBackground'],
  ['goalBannerText', 'goalBannerBackground'],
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

test.each(clubs)(
  '%s has a badge of its own, which can be read and stands off the card',
  (abbrev) => {
    const { fill, ink } = teamKit(abbrev)
    expect(fill).not.toBe(colors.unknownTeamBadge)
    expect(contrast(ink, fill)).toBeGreaterThanOrEqual(4.5)
    expect(colorDistance(fill, colors.cardBackground)).toBeGreaterThan(30)
  },
)

test('a club that is new to the league has a badge that can be read', () => {
  const { fill, ink } = teamKit('QUE')
  expect(contrast(ink, fill)).toBeGreaterThanOrEqual(4.5)
})

test('each heat level stands further off the card than the one below it', () => {
  const offCard = (color) => colorDistance(color, colors.cardBackground)
  const { heatingUp, hot, onFire } = heatColors
  for (const [cooler, hotter] of [
    [heatingUp, hot],
    [hot, onFire],
  ]) {
    expect(offCard(hotter.border)).toBeGreaterThan(1.3 * offCard(cooler.border))
    expect(offCard(hotter.gradient[0])).toBeGreaterThan(1.5 * offCard(cooler.gradient[0]))
  }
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
