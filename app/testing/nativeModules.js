// Stand-ins for the native modules that the jest-expo presets leave out.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
)

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'))

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: require('../app.json').expo },
}))

// Its deprecation is the stack navigator's to mend.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({ __esModule: true, default() {} }))

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove() {} })),
}))

jest.mock('react-native-view-shot', () => require('./pictureModules').viewShot)

// The preset's own media library throws when it is loaded, and its share sheet does nothing.
const expoModules = require('expo-modules-core')
const { NATIVE_HALVES } = require('./pictureModules')
const presetModule = expoModules.requireOptionalNativeModule
const requiredPresetModule = expoModules.requireNativeModule
expoModules.requireOptionalNativeModule = (name) =>
  name in NATIVE_HALVES ? NATIVE_HALVES[name] : presetModule(name)
expoModules.requireNativeModule = (name) => {
  if (NATIVE_HALVES[name] === null) throw new Error(`Cannot find native module '${name}'`)
  return NATIVE_HALVES[name] ?? requiredPresetModule(name)
}

// Jest lays nothing out. Every list gets a window tall enough for three open cards.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height })
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(8000),
    measureFirstChildLayout: box(0),
    measureItemLayout: box(54),
  }
})
