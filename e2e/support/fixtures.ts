// The `test` of every browser test. It starts backends in this process, and fails on a console error.
import { expect, test as base } from '@playwright/test'
import { startBackend, type Backend } from '../../server/src/backend'
import type { Settings } from '../../server/src/runtime/settings'
import {
  createScriptedSource,
  type ScriptedSource,
} from '../../server/src/sources/scripted'
import type { MatchSource } from '../../server/src/sources/source'
import { testSettings } from '../../server/test/support/backend'
import {
  FEEDS_NEED,
  hasFeeds,
  startFeedPlayer,
  type FeedOptions,
  type FeedPlayer,
} from '../../server/test/support/feedPlayer'
import { chromiumOptions } from './chromium'
import { watchErrors } from './consoleErrors'
import { siteOf, type Site } from './site'

/** Every grace time is a multiple of this, so a test runs the tracker 20 times as fast. */
const FAST_POLL_MS = 250

type Overrides = Partial<Settings>

interface Fixtures {
  /** What `standIn` plays. Add leagues to it before starting. */
  source: ScriptedSource
  standIn(settings?: Overrides): Promise<Site>
  demo(settings?: Overrides): Promise<Site>
  feedPlayer(
    options?: FeedOptions,
    settings?: Overrides,
  ): Promise<Site & { player: FeedPlayer }>
  /** Lets console errors pass that match, such as a failed request while offline. */
  allowError(pattern: RegExp): void
  needsChromium: void
  startPlayer(options?: FeedOptions): Promise<FeedPlayer>
  startSite(settings: Settings, source?: MatchSource): Promise<Site>
}

function need(name: string, isHere: unknown) {
  if (isHere) return
  if (process.env.CI) throw new Error(`This test needs ${name}`)
  console.warn(`Skipped "${base.info().title}": it needs ${name}`)
  base.skip(true, `needs ${name}`)
}

export const test = base.extend<Fixtures>({
  needsChromium: [
    ({}, use) =>
      use(need('Chromium (set CHROMIUM_PATH)', chromiumOptions.executablePath)),
    { auto: true },
  ],

  allowError: [
    async ({ context }, use) => {
      const errors = watchErrors(context)
      await use(errors.allow)
      expect(errors.unexpected(), 'errors in the console').toEqual([])
    },
    { auto: true },
  ],

  startSite: async ({ page }, use) => {
    const backends: Backend[] = []
    await use(async (settings, source) => {
      const backend = await startBackend({ settings, source, inMemory: true })
      backends.push(backend)
      return siteOf(backend, page)
    })
    // A page that outlived its backend would log its failed polls.
    await Promise.all(
      page
        .context()
        .pages()
        .map((open) => open.close()),
    )
    await Promise.all(backends.map((backend) => backend.stop()))
  },

  source: ({}, use) => use(createScriptedSource()),

  standIn: ({ startSite, source }, use) =>
    use((settings) =>
      startSite(
        { ...testSettings(), SOURCE_POLL_MS: FAST_POLL_MS, ...settings },
        source,
      ),
    ),

  demo: ({ startSite }, use) =>
    use((settings) => startSite({ ...testSettings(), ...settings })),

  startPlayer: async ({}, use) => {
    need(FEEDS_NEED, hasFeeds)
    const players: FeedPlayer[] = []
    await use(async (options) => {
      const player = await startFeedPlayer(options)
      players.push(player)
      return player
    })
    await Promise.all(players.map((player) => player.close()))
  },

  feedPlayer: ({ startPlayer, startSite }, use) =>
    use(async (options, settings) => {
      const player = await startPlayer(options)
      const site = await startSite({
        ...testSettings(player.env),
        SOURCE_POLL_MS: FAST_POLL_MS,
        ...settings,
      })
      return { ...site, player }
    }),
})

export { expect }
