import { DAY_MS, HOUR_MS } from '@lmt/core/time'
import { expect, onTestFinished, test, vi } from 'vitest'
import { detectCasts } from '../../src/streams/detect'
import { Story } from '../store/story'
import { FAST_POLLS, openTestContext } from '../support/backend'
import { until } from '../support/until'
import { stream } from './fixtures'

test('casts outlast failed sweeps, but not a whole day of them', async () => {
  const { context, commit, close } = await openTestContext({ env: FAST_POLLS })
  await commit({ matches: [new Story().startGame().change()] })
  const liveStreams = vi
    .fn()
    .mockResolvedValueOnce([stream('Abyss Wardens vs Copper Foxes')])
    .mockRejectedValue(new Error('Down'))
  const stop = new AbortController()
  const detecting = detectCasts(
    context,
    {
      source: { liveStreams },
      name: 'twitch',
      sweepPeriods: 1,
      mediaOf: () => 'none',
    },
    stop.signal,
  )
  onTestFinished(async () => {
    vi.useRealTimers()
    stop.abort()
    await detecting
    await close()
  })
  await until(() => context.onAir.casts().size === 1)

  vi.setSystemTime(Date.now() + HOUR_MS)
  const sweeps = liveStreams.mock.calls.length
  await until(() => liveStreams.mock.calls.length > sweeps + 1)
  expect(context.onAir.casts().size).toBe(1)

  vi.setSystemTime(Date.now() + DAY_MS)
  await until(() => context.onAir.casts().size === 0)
})
