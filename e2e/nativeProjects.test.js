// What `expo prebuild` writes for Xcode and Gradle. It needs neither of them.
import { execFileSync } from 'node:child_process'
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { load } from 'cheerio'
import { beforeAll, expect, test } from 'vitest'

import { EXPO_ENV, ROOT } from '../scripts/run.js'

let copy
const readXml = (path) => load(readFileSync(join(copy, path)), { xml: true })

beforeAll(() => {
  copy = mkdtempSync(join(tmpdir(), 'prebuild-'))
  for (const name of ['app.json', 'package.json', 'assets']) {
    cpSync(join(ROOT, 'app', name), join(copy, name), { recursive: true })
  }
  symlinkSync(join(ROOT, 'node_modules'), join(copy, 'node_modules'))
  execFileSync(process.execPath, ['node_modules/expo/bin/cli', 'prebuild', '--no-install'], {
    cwd: copy,
    env: { ...process.env, ...EXPO_ENV, CI: '1' },
    stdio: 'pipe',
  })
  return () => rmSync(copy, { recursive: true })
}, 180_000)

test('iOS gets the scene manifest that it needs to launch, and a reason for adding photos', () => {
  const $ = readXml('ios/HockeyShots/Info.plist')
  const valueOf = (key) => $(`key:contains(${key})`).next().text()
  expect(valueOf('UIApplicationSceneManifest')).toContain('UISceneDelegateClassName')
  expect(valueOf('NSPhotoLibraryAddUsageDescription')).toContain('share cards')
})

test('Android is asked for nothing but the network, and storage where it is old', () => {
  const $ = readXml('android/app/src/main/AndroidManifest.xml')
  const permissions = $('uses-permission')
    .toArray()
    .filter(({ attribs }) => attribs['tools:node'] !== 'remove')
    .map(({ attribs }) => [attribs['android:name'], attribs['android:maxSdkVersion']])
  expect(permissions).toEqual([
    ['android.permission.INTERNET', undefined],
    ['android.permission.WRITE_EXTERNAL_STORAGE', '32'],
  ])
})
