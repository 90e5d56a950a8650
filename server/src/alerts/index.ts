import { MINUTE_MS } from '@lmt/core/time'
import { UNCACHED } from '../api/cacheControl'
import type { Context, Feature } from '../runtime/context'
import { repeat } from '../runtime/repeat'
import { installRoutes } from './installs/routes'
import { watchOutbox } from './outbox/watch'
import { pruneAlerts } from './prune'
import { demoRelay, demoRelayRoutes } from './relays/demo'
import { webhookRelay } from './relays/webhook'
import { withAlertTables } from './tables'

const PRUNE_PERIOD_MS = 10 * MINUTE_MS

export function createAlerts(context: Context): Feature {
  const { settings, isDemo, log } = context
  const db = withAlertTables(context.db)
  const webhook = settings.PUSH_WEBHOOK_URL
    ? webhookRelay(settings.PUSH_WEBHOOK_URL)
    : null
  const relay = isDemo ? demoRelay(db, webhook) : webhook

  return {
    async routes(app) {
      app.addHook('onRequest', async (_request, reply) => {
        reply.header('Cache-Control', UNCACHED)
      })
      await app.register(installRoutes, { db })
      if (isDemo) await app.register(demoRelayRoutes, { db })
    },

    async serve(signal) {
      if (relay) await watchOutbox(context, relay, signal)
      else log.info('No alerts are sent, since PUSH_WEBHOOK_URL is not set')
    },

    lead: (signal) =>
      repeat(() => pruneAlerts(db, signal), {
        periodMs: PRUNE_PERIOD_MS,
        signal,
        onError: (err) => log.warn({ err }, 'Pruning alerts failed'),
      }),
  }
}
