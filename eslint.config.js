import expo from 'eslint-config-expo/flat.js'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'

const TESTS = ['**/*.test.js', '**/testing/**']

/** Data flows one way, so each folder names the folders that it may not import. */
const barImports = (folder, barred) => ({
  files: [`${folder}/**`],
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [{ regex: barred, message: 'See docs/architecture.md for what imports what.' }] },
    ],
  },
})

const OUTSIDE_SERVER = '/(app|cli|stand-in)/'

/** The folders of the server that each of its folders may import. `index.js` wires them all. */
const SERVER_IMPORTS = {
  sources: [],
  store: [],
  delay: [],
  live: [],
  season: ['sources'],
  jobs: ['sources', 'live', 'season'],
  cards: ['live', 'season'],
  replies: ['sources', 'cards', 'delay'],
  api: ['replies', 'delay'],
  relay: ['replies', 'delay'],
}

function foldersOtherThan(...allowed) {
  const others = Object.keys(SERVER_IMPORTS).filter((name) => !allowed.includes(name))
  return `${OUTSIDE_SERVER}|/(${others.join('|')})/`
}

/** The files that every folder uses may import no folder, nor may a folder missing from the list. */
const holdServer = [
  barImports('server', foldersOtherThan()),
  { ...barImports('server', OUTSIDE_SERVER), files: ['server/{index,checkSources}.js'] },
  ...Object.entries(SERVER_IMPORTS).map(([folder, allowed]) =>
    barImports(`server/${folder}`, foldersOtherThan(folder, ...allowed)),
  ),
]

const notInHermes = (api) => ({
  ...api,
  message: 'Hermes, which runs the app on a phone, lacks it.',
})
const INTL_BEYOND_HERMES = [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Segmenter',
  'Locale',
]

/** Jest runs on Node, and would never notice these. */
const barWhatHermesLacks = {
  files: ['app/*.js', 'app/src/**', 'rules/**'],
  ignores: [...TESTS, '**/*.web.js'],
  rules: {
    'no-restricted-globals': [
      'error',
      {
        globals: [{ name: 'structuredClone' }, { name: 'crypto' }].map(notInHermes),
        checkGlobalObject: true,
      },
    ],
    'no-restricted-properties': [
      'error',
      ...[
        { property: 'toSorted' },
        { object: 'Object', property: 'groupBy' },
        { object: 'Map', property: 'groupBy' },
        { object: 'Array', property: 'fromAsync' },
        ...INTL_BEYOND_HERMES.map((property) => ({ object: 'Intl', property })),
      ].map(notInHermes),
    ],
  },
}

export default defineConfig([
  globalIgnores(['web', 'app/dist', 'app/ios', 'app/android', '**/.expo', 'test-results']),
  expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  { ignores: ['app/src/**', 'rules/**'], languageOptions: { globals: globals.node } },
  {
    files: TESTS.map((pattern) => `app/${pattern}`),
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  { files: ['bench/**', 'e2e/**'], languageOptions: { globals: globals.browser } },
  barWhatHermesLacks,
  barImports('rules', '^(?!\\./)'),
  ...holdServer,
  barImports('stand-in', '#rules|/(app|cli|rules|server)/'),
  barImports('app', '\\.\\./(cli|server|stand-in)/'),
  barImports('cli', '/app/'),
])
