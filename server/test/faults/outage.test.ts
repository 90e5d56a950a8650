import type { GameView } from '@lmt/core/api/game'
import { DELAYED_AFTER_MS } from '@lmt/core/game/clock'
import { expect, it, onTestFinished, vi } from 'vitest'
import { createScriptedSource } from '../../src/sources/scripted'
import { startTestBackend } from '../support/backend'
import { until } from '../support/until'

interface Health {
  sources: Record<string, { error: string | null }>
}

it('shows Delayed while the source is cut for two minutes, and then clears it', async () => {
  vi.useFakeTimers({ toFake: ['Date'], shouldAdvanceTime: true })
  const source = createScriptedSource()
  const { id } = source.addMatch().startGame()
  const backend = await startTestBackend({ source })
  onTestFinished(async () => {
    await backend.stop()
    vi.useRealTimers()
  })
  async function shown() {
    const { status, updatedAt } = await backend.json<GameView>(`/games/${id}`)
    return {
      status,
      isDelayed: Date.now() - Date.parse(updatedAt) > DELAYED_AFTER_MS,
    }
  }
  async function errors() {
    const { sources } = await backend.json<Health>('/health')
    return Object.values(sources).flatMap(({ error }) => error ?? [])
  }
  expect(await until(shown)).toEqual({ status: 'live', isDelayed: false })

  source.stopDelivering()
  await until(async () => (await errors()).length > 0)
  vi.setSystemTime(Date.now() + 120_000)
  expect(await shown()).toEqual({ status: 'live', isDelayed: true })

  source.resumeDelivering()
  await until(async () => (await errors()).length === 0)
  expect(await shown()).toEqual({ status: 'live', isDelayed: false })
})
