import { Gauge } from 'prom-client'
import type { Context, Feature } from '../runtime/context'
import { createTwitchSource } from '../sources/twitch'
import { demoOrigin } from './demo/origin'
import { createDemoStreams } from './demo/source'
import { detectCasts, matchesWithCasts, type Detection } from './detect'
import { createRelay } from './relay'
import { download } from './relay/download'
import type { Origin } from './relay/origin'
import { createResolver } from './relay/resolver'
import { mediaRoutes } from './relay/routes'
import { streamRoutes } from './routes'

/** 30 s at the usual period, so that a new cast shows within a minute. */
const TWITCH_SWEEP_PERIODS = 6

function chooseSource({
  isDemo,
  onAir,
  settings,
}: Context): Omit<Detection, 'mediaOf'> {
  if (isDemo) {
    const source = createDemoStreams(() => matchesWithCasts(onAir))
    return { source, name: 'demoCasts', sweepPeriods: 1 }
  }
  return {
    source: settings.TWITCH_CLIENT_ID ? createTwitchSource(settings) : null,
    name: 'twitch',
    sweepPeriods: TWITCH_SWEEP_PERIODS,
  }
}

function chooseOrigin({ isDemo, settings }: Context): Origin | null {
  if (isDemo) return demoOrigin
  if (!settings.MEDIA_RESOLVER) return null
  return { resolve: createResolver(settings.MEDIA_RESOLVER), download }
}

/** Finds the casts of each match, and relays those that the operator has a feed of. */
export function createStreams(context: Context): Feature {
  const origin = chooseOrigin(context)
  const relay = origin && createRelay(origin)
  const mediaOf: Detection['mediaOf'] = relay?.mediaOf ?? (() => 'none')

  new Gauge({
    name: 'media_cache_bytes',
    help: 'Bytes of relayed segments held in memory',
    registers: [context.metrics],
    collect() {
      this.set(relay?.cachedBytes() ?? 0)
    },
  })

  return {
    async routes(app) {
      await app.register(streamRoutes(context))
      if (relay) await app.register(mediaRoutes(relay, context.onAir))
    },
    lead: (signal) =>
      detectCasts(context, { ...chooseSource(context), mediaOf }, signal),
  }
}
