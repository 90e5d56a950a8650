import { execFile } from 'node:child_process'
import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { pathToFileURL } from 'node:url'
import { promisify } from 'node:util'
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  it,
  onTestFinished,
} from 'vitest'
import { version } from '../../../package.json'
import { startBackendProcess } from '../../../server/test/support/backendProcess'
import {
  describeWithFeeds,
  startFeedPlayer,
} from '../../../server/test/support/feeds'

const GAME_ID = '8944752572'
const PATIENCE = { timeout: 60_000 }

/** As in a user's shell: `npm test` and vitest set variables that would steer a nested npm. */
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) =>
      !/^(npm_(package|lifecycle|config_local)_|NODE_ENV$)/.test(name),
  ),
)
const run = (program: string, args: string[], cwd?: string) =>
  promisify(execFile)(program, args, { cwd, env, maxBuffer: Infinity })

/** Each gives what to install. Git gives the last commit, without uncommitted changes. */
const ORIGINS = {
  async 'npm pack'(folder: string) {
    await run('npm', ['pack', '--pack-destination', folder])
    return join(folder, `live-match-tracker-${version}.tgz`)
  },
  'a git URL': async () => `git+${pathToFileURL(process.cwd())}`,
}

/** Each gives the path of the command. */
const PLACES = {
  async locally(spec: string, folder: string) {
    await writeFile(join(folder, 'package.json'), '{}')
    await run('npm', ['install', spec], folder)
    return join(folder, 'node_modules/.bin/live-match-tracker')
  },
  async globally(spec: string, folder: string) {
    await run(
      'npm',
      ['install', '--global', '--install-links', `--prefix=${folder}`, spec],
      folder,
    )
    return join(folder, 'bin/live-match-tracker')
  },
}

const installs = Object.entries(ORIGINS).flatMap(([origin, specIn]) =>
  Object.entries(PLACES).map(([place, install]) => ({
    origin,
    specIn,
    place,
    install,
  })),
)

describe.each(installs)(
  'installed $place from $origin',
  ({ specIn, install }) => {
    let folder: string
    let command: string

    beforeAll(async () => {
      folder = await mkdtemp(join(tmpdir(), 'lmt-package-'))
      command = await install(await specIn(folder), folder)
    })

    afterAll(() => rm(folder, { recursive: true }))

    async function start(settings = {}) {
      const backend = await startBackendProcess({
        program: [command],
        env: settings,
      })
      onTestFinished(async () => void (await backend.kill()))
      const json = async (path: string) =>
        (await fetch(backend.url + path)).json()
      return { ...backend, json }
    }

    it('answers --version and --help', async () => {
      expect((await run(command, ['--version'])).stdout).toBe(`${version}\n`)
      expect((await run(command, ['--help'])).stdout).toContain('STEAM_API_KEY')
    })

    it('serves the app and a demo cast, and stops cleanly', async () => {
      const { url, json, kill } = await start()
      const page = await (
        await fetch(url, { headers: { accept: 'text/html' } })
      ).text()
      const script = await fetch(
        new URL(/src="([^"]+\.js)"/.exec(page)![1]!, url),
      )
      expect(await script.text()).toContain('No live matches right now')

      const castMatch = async () =>
        (await json('/live')).matches.find(
          ({ streamIds }: { streamIds: string[] }) => streamIds.length > 0,
        )
      await expect.poll(castMatch, PATIENCE).toBeDefined()
      const { streams } = await json(
        `/matches/${(await castMatch()).id}/streams`,
      )
      // From the master playlist to a rendition's, and on to its last segment.
      let address = new URL(streams[0].videoUrl, url)
      for (let hop = 0; hop < 2; hop++) {
        const playlist = await (await fetch(address)).text()
        address = new URL(playlist.trim().split('\n').at(-1)!, address)
      }
      expect(await (await fetch(address)).text()).toContain('moof')

      expect(await kill('SIGTERM')).toBe(0)
    })

    describeWithFeeds('on real data', () => {
      it('follows a game', async () => {
        const player = await startFeedPlayer({
          game: GAME_ID,
          clock: 600,
          speed: 0,
        })
        onTestFinished(player.close)
        const { json } = await start({ ...player.env, SOURCE_POLL_MS: '250' })
        const clockSec = async () =>
          (await json(`/games/${GAME_ID}`)).clockSec ?? 0

        await expect.poll(clockSec, PATIENCE).toBeGreaterThan(500)
        player.clock({ game: GAME_ID, clock: 1200 })
        await expect.poll(clockSec, PATIENCE).toBeGreaterThan(1000)
        expect((await json(`/games/${GAME_ID}`)).players).toHaveLength(10)
      })
    })
  },
)
