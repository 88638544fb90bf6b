const ES_MODULE_PACKAGES = [
  '@shopify/flash-list',
  '@reduxjs',
  'react-redux',
  'immer',
  'uuid',
  'color',
  'memoize',
  'mimic-function',
  'quick-lru',
  'react-error-boundary',
]

function project(platform) {
  const [packages, ...others] = require(`jest-expo/${platform}/jest-preset`).transformIgnorePatterns
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/testing/nativeModules.js'],
    // The presets resolve axios to its browser build, whose requests never leave Jest.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
    transformIgnorePatterns: [
      packages.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
      ...others,
    ],
  }
}

// The first run compiles the whole app inside a test.
module.exports = { projects: [project('ios'), project('android')], testTimeout: 300_000 }
