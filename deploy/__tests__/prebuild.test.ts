import { execFile } from 'node:child_process'
import { existsSync } from 'node:fs'
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { promisify } from 'node:util'
import { beforeAll, expect, test } from 'vitest'
import appManifest from '../../apps/mobile/package.json' with { type: 'json' }

const ANDROID_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml'
const IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
]

let projectDirectory: string

function readProjectFile(filePath: string) {
  return readFile(path.join(projectDirectory, filePath), 'utf8')
}

/** Returns the manifests that Gradle would merge into the app's, Maven dependencies aside. */
function readLibraryManifests() {
  const manifestPaths = Object.keys(appManifest.dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(manifestPath))
  return Promise.all(manifestPaths.map((manifestPath) => readFile(manifestPath, 'utf8')))
}

function listMergedPermissions(manifests: string[]) {
  const elements = manifests.join('').match(/<uses-permission[^>]+>/g)
  const getName = (element: string) => /android:name="[\w.]+\.(\w+)"/.exec(element)[1]
  const removedNames = elements
    .filter((element) => element.includes('tools:node="remove"'))
    .map(getName)
  return [...new Set(elements.map(getName))].filter((name) => !removedNames.includes(name)).sort()
}

async function listUsageKeys(filePath: string) {
  return (await readProjectFile(filePath)).match(/NS\w+UsageDescription/g).sort()
}

// Prebuild writes into its project, so it runs on a copy. It needs neither platform's SDK.
beforeAll(async () => {
  projectDirectory = await mkdtemp(path.join(tmpdir(), 'pulang-prebuild-'))
  for (const name of ['app.config.js', 'package.json', 'assets']) {
    await cp(path.join('apps/mobile', name), path.join(projectDirectory, name), { recursive: true })
  }
  await symlink(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'))
  await promisify(execFile)('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_SERVER_URL: 'https://pulang.example',
    },
  })
  return () => rm(projectDirectory, { recursive: true })
})

test('Android requests only the permissions that the app uses', async () => {
  const manifests = [
    await readProjectFile(ANDROID_MANIFEST_PATH),
    ...(await readLibraryManifests()),
  ]
  expect(listMergedPermissions(manifests)).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ])
})

test('iOS requests only the camera, photos and foreground location', async () => {
  expect(await listUsageKeys('ios/Pulang/Info.plist')).toEqual(IOS_USAGE_KEYS)
})

test.each(['ms', 'zh-Hans'])('the iOS permission texts are translated into %s', async (locale) => {
  expect(await listUsageKeys(`ios/Pulang/Supporting/${locale}.lproj/InfoPlist.strings`)).toEqual(
    IOS_USAGE_KEYS,
  )
})

test("both platforms claim the server's share links", async () => {
  expect(await readProjectFile(ANDROID_MANIFEST_PATH)).toContain(
    'android:host="pulang.example" android:pathPrefix="/share/"',
  )
  expect(await readProjectFile('ios/Pulang/Pulang.entitlements')).toContain(
    'applinks:pulang.example',
  )
})

test('both platforms register the scheme that sign-in returns to', async () => {
  expect(await readProjectFile(ANDROID_MANIFEST_PATH)).toContain('android:scheme="pulang"')
  expect(await readProjectFile('ios/Pulang/Info.plist')).toContain('<string>pulang</string>')
})

test('both projects are configured for Mapbox', async () => {
  expect(await readProjectFile('android/build.gradle')).toContain('api.mapbox.com')
  expect(await readProjectFile('ios/Podfile')).toContain('$RNMapboxMaps.post_install')
})
