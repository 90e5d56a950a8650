import type { Series } from '@lmt/core/model/series'
import { clearTokens } from '../installs/installs'
import { NotTakenError, type Relay } from '../relays/relay'
import type { AlertsDb } from '../tables'
import { claimBatch, releaseBatch, type Batch } from './batches'

/** Enough to hide a relay's latency, and all that a crash can lose. */
const CALLS_AT_ONCE = 4

export interface Sender {
  db: AlertsDb
  relay: Relay
  /** The matches that can have an alert waiting. */
  matches(): Series[]
  onOutcome(outcome: 'taken' | 'retried' | 'unknown', pushes: number): void
}

/** Hands every waiting alert to the relay. It stops at the first failure, and always sees its open calls through. */
export async function sendAlerts(
  sender: Sender,
  signal: AbortSignal,
): Promise<void> {
  const calls = new Set<Promise<unknown>>()
  const failures: unknown[] = []
  try {
    while (!signal.aborted && failures.length === 0) {
      const batch = await claimBatch(sender.db, sender.matches())
      if (!batch) break
      const call: Promise<unknown> = deliver(sender, batch)
        .catch((error) => failures.push(error))
        .finally(() => calls.delete(call))
      calls.add(call)
      if (calls.size >= CALLS_AT_ONCE) await Promise.race(calls)
    }
  } finally {
    await Promise.all(calls)
  }
  if (failures.length > 0) throw failures[0]
}

async function deliver(
  { db, relay, onOutcome }: Sender,
  batch: Batch,
): Promise<void> {
  const { recipients } = batch.call
  if (recipients.length === 0) return

  const rejected = new Set(
    await relay(batch.call).catch(async (error) => {
      const isSafeToRepeat = error instanceof NotTakenError
      onOutcome(isSafeToRepeat ? 'retried' : 'unknown', recipients.length)
      if (isSafeToRepeat) await releaseBatch(db, batch)
      throw error
    }),
  )
  onOutcome('taken', recipients.length)
  await clearTokens(
    db,
    recipients.filter(({ pushToken }) => rejected.has(pushToken)),
  )
}
