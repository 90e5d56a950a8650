import { execFile } from 'node:child_process'
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises'
import { existsSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'
import { promisify } from 'node:util'
import { afterAll, beforeAll, describe, expect, it } from 'vitest'
import { runExpo } from '../support/expo'

/** Android grants these at install, without asking. */
const SILENT_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'INTERNET',
]

const permissionTags = (manifest: string) =>
  manifest.match(/<uses-permission[^>]*>/g) ?? []
const permissionName = (tag: string) =>
  tag.match(/android:name="(?:android\.permission\.)?([^"]+)"/)![1]!

/** Gradle merges these into the app's own manifest. */
async function libraryManifests() {
  const { stdout } = await promisify(execFile)(
    'npm',
    ['query', '.workspace#@lmt/app *'],
    { maxBuffer: Infinity },
  )
  const paths = JSON.parse(stdout)
    .map(({ path }: { path: string }) =>
      join(path, 'android/src/main/AndroidManifest.xml'),
    )
    .filter(existsSync)
  return Promise.all<string>(
    paths.map((path: string) => readFile(path, 'utf8')),
  )
}

describe('the generated native config', () => {
  let root: string
  let manifest: string
  let plist: string

  // Prebuild writes into the project, so it runs on a copy.
  beforeAll(async () => {
    root = await mkdtemp(join(tmpdir(), 'lmt-prebuild-'))
    for (const path of [
      'package.json',
      'app/package.json',
      'app/app.config.ts',
      'app/assets',
    ])
      await cp(path, join(root, path), { recursive: true })
    await symlink(resolve('node_modules'), join(root, 'node_modules'))
    const app = join(root, 'app')
    await runExpo(['prebuild', app, '--no-install'], {
      API_URL: 'https://tracker.example',
    })
    manifest = await readFile(
      join(app, 'android/app/src/main/AndroidManifest.xml'),
      'utf8',
    )
    plist = await readFile(join(app, 'ios/LiveMatchTracker/Info.plist'), 'utf8')
  }, 180_000)

  afterAll(() => rm(root, { recursive: true }))

  it('is refused without the address of a backend', async () => {
    const args = ['prebuild', join(root, 'app'), '--no-install']
    await expect(runExpo(args, { API_URL: '' })).rejects.toThrow(
      'API_URL must be',
    )
  })

  it('keeps audio playing in the background', () => {
    expect(plist).toMatch(
      /<key>UIBackgroundModes<\/key>\s*<array>\s*<string>audio<\/string>\s*<\/array>/,
    )
    expect(manifest).toContain('android:foregroundServiceType="mediaPlayback"')
    expect(permissionTags(manifest).map(permissionName)).toContain(
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    )
  })

  it('prompts for nothing on iOS', () => {
    expect(plist.match(/\w+UsageDescription/g)).toBeNull()
  })

  it('prompts only for notifications on Android, libraries included', async () => {
    const libraries = await libraryManifests()
    const tags = [manifest, ...libraries].flatMap(permissionTags)
    const removed = tags
      .filter((tag) => tag.includes('tools:node="remove"'))
      .map(permissionName)
    const prompting = tags
      .map(permissionName)
      .filter((name) => ![...removed, ...SILENT_PERMISSIONS].includes(name))

    expect(libraries.join()).toContain('ACCESS_NETWORK_STATE')
    expect(prompting).toEqual(['POST_NOTIFICATIONS'])
  })

  it('opens links of its own scheme, on tablets and in landscape too', () => {
    expect(manifest).toContain('android:scheme="livematchtracker"')
    expect(manifest).toContain('android:screenOrientation="unspecified"')
    expect(plist).toContain('<string>livematchtracker</string>')
    expect(plist).toContain('UIInterfaceOrientationLandscapeLeft')
    expect(plist).toContain('UISupportedInterfaceOrientations~ipad')
  })
})
