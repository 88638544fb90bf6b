import Constants from 'expo-constants'
import { findBackend } from './address'

function build({ isRelease = false, url = '', port = '', hostUri }) {
  global.__DEV__ = !isRelease
  Object.assign(process.env, { EXPO_PUBLIC_API_URL: url, EXPO_PUBLIC_API_PORT: port })
  Constants.expoConfig.hostUri = hostUri
  return findBackend()
}

afterAll(() => build({}))

test('a release build takes only an HTTPS address', () => {
  const url = 'https://hockey.example'
  expect(build({ isRelease: true, url })).toEqual({ url })
  expect(build({ isRelease: true, url: 'http://hockey.example' })).toEqual({ problem: 'insecure' })
  expect(build({ isRelease: true, hostUri: 'laptop:8081' })).toEqual({ problem: 'missing' })
})

test('in development the backend is beside the Expo server', () => {
  expect(build({ hostUri: 'laptop:8081' })).toEqual({ url: 'http://laptop:3000' })
  expect(build({ hostUri: 'laptop:8081', port: '4100' })).toEqual({ url: 'http://laptop:4100' })
})
