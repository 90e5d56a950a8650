import type { Feature } from '../runtime/context'
import type { Foundation } from './open'
import { repeat } from '../runtime/repeat'

/** A minute at the usual pace. Faster polls leave dead rows faster. */
const PERIOD_POLLS = 12
const SHORTEST_PERIOD_MS = 5000

export function createHousekeeping({
  store,
  database,
  context: { settings, log },
}: Foundation): Feature {
  async function clean(signal: AbortSignal): Promise<void> {
    await store.prune(Date.now(), signal)
    // Time alone changes the board too: matches age out, and the featured event comes and goes.
    await store.catchUp()
    await database.tidy()
  }
  return {
    lead: (signal) =>
      repeat(() => clean(signal), {
        periodMs: Math.max(
          SHORTEST_PERIOD_MS,
          PERIOD_POLLS * settings.SOURCE_POLL_MS,
        ),
        signal,
        onError: (err) => log.warn({ err }, 'Housekeeping failed'),
      }),
  }
}
