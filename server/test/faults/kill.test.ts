import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { it, onTestFinished } from 'vitest'
import { startBackendProcess } from '../support/backendProcess'
import { describeWithFeeds, startFeedPlayer } from '../support/feeds'
import { expectUnbroken, GAME_ID, gameFrom } from './watch'

describeWithFeeds('the embedded database', () => {
  it(
    'loses nothing and repeats nothing after a kill -9 mid-game',
    { timeout: 180_000 },
    async () => {
      const player = await startFeedPlayer({
        game: GAME_ID,
        clock: -20,
        step: true,
      })
      const DATA_DIR = await mkdtemp(join(tmpdir(), 'lmt-kill-'))
      const env = { ...player.env, DATA_DIR, SOURCE_POLL_MS: '20' }
      let backend = await startBackendProcess({ env })
      onTestFinished(async () => {
        await backend.kill()
        await player.close()
        await rm(DATA_DIR, { recursive: true })
      })

      for (const clockSec of [500, 1000]) {
        const before = await gameFrom(backend, clockSec)
        await backend.kill()
        backend = await startBackendProcess({ env })
        await expectUnbroken(
          backend,
          before,
          await gameFrom(backend, before.clockSec + 150),
        )
      }
    },
  )
})
