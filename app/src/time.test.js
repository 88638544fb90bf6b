const EVENING = new Date(2024, 0, 13, 19, 30)

afterEach(() => jest.resetModules())

test.each([
  [true, /19:30$/],
  [false, /7:30\sPM$/],
])('with the phone’s 24-hour setting %s, an evening reads %s', (uses24hourClock, time) => {
  jest.doMock('expo-localization', () => ({
    getCalendars: () => [{ uses24hourClock }],
    getLocales: () => [],
  }))
  require('./i18n')
  const { formatMoment, formatTime } = require('./time')
  expect(formatTime(EVENING)).toMatch(time)
  expect(formatMoment(EVENING)).toMatch(time)
})
