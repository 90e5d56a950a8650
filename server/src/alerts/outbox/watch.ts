import { setTimeout as sleep } from 'node:timers/promises'
import { Counter } from 'prom-client'
import type { Context } from '../../runtime/context'
import { repeat } from '../../runtime/repeat'
import { NotTakenError, type Relay } from '../relays/relay'
import { withAlertTables } from '../tables'
import { ALERT_LIFETIME_MS } from './push'
import { sendAlerts, type Sender } from './sender'

const CHECK_PERIOD_MS = 500

/** Sends alerts as they reach the outbox, until the signal aborts. */
export function watchOutbox(
  { db, onAir, health, log, metrics }: Context,
  relay: Relay,
  signal: AbortSignal,
): Promise<void> {
  const pushes = new Counter({
    name: 'alert_pushes_total',
    help: 'Pushes handed to the relay: taken, retried, or unknown and so not repeated',
    labelNames: ['outcome'],
    registers: [metrics],
  })
  const sender: Sender = {
    db: withAlertTables(db),
    relay,
    matches: () => onAir.series(Date.now() - ALERT_LIFETIME_MS),
    onOutcome(outcome, count) {
      pushes.inc({ outcome }, count)
      if (outcome === 'taken') health.succeeded('push')
    },
  }

  let retryAt = 0
  return repeat(
    async () => {
      await sleep(Math.max(0, retryAt - Date.now()), undefined, { signal })
      await sendAlerts(sender, signal)
    },
    {
      periodMs: CHECK_PERIOD_MS,
      signal,
      onError(error) {
        if (error instanceof NotTakenError) {
          retryAt = Date.now() + error.retryAfterMs
        }
        health.failed('push', error.message)
        log.warn({ err: error }, 'Sending alerts failed')
      },
    },
  )
}
