import { once } from 'node:events'
import { expect, it, onTestFinished } from 'vitest'
import { runFeatures } from '../../src/foundation/runFeatures'
import { openTestContext } from '../support/backend'
import { until } from '../support/until'

it('restarts a job that fails, and leaves the others running', async () => {
  const foundation = await openTestContext()
  onTestFinished(foundation.close)
  const starts: string[] = []
  const job =
    (name: string, failures: number) => async (signal: AbortSignal) => {
      starts.push(name)
      if (failures-- > 0) throw new Error('A fault')
      await once(signal, 'abort')
    }
  const stop = new AbortController()
  const running = runFeatures(
    foundation,
    [{ lead: job('steady', 0) }, { lead: job('shaky', 1) }],
    stop.signal,
  )
  await until(() => starts.length === 3)
  stop.abort()
  await running
  expect(starts).toEqual(['steady', 'shaky', 'shaky'])
})
