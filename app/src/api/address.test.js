import Constants from 'expo-constants'
import { NativeModules } from 'react-native'
import { findBackend } from './address'

function build({ isRelease = false, url = '', port = '', hostUri, scriptURL }) {
  global.__DEV__ = !isRelease
  Object.assign(process.env, { EXPO_PUBLIC_API_URL: url, EXPO_PUBLIC_API_PORT: port })
  Constants.expoConfig.hostUri = hostUri
  NativeModules.SourceCode = { getConstants: () => ({ scriptURL }) }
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

test('a development build without a manifest goes by where its bundle came from', () => {
  const scriptURL = 'http://laptop:8081/index.bundle?platform=ios'
  expect(build({ scriptURL })).toEqual({ url: 'http://laptop:3000' })
  expect(build({ scriptURL: 'file:///app/main.jsbundle' })).toEqual({ problem: 'missing' })
})
