import type { AddressInfo } from 'node:net'
import type { FastifyInstance } from 'fastify'
import once from 'lodash/once'
import type { Logger } from 'pino'
import { createAlerts } from './alerts'
import { createApp } from './api/app'
import { createBrowse } from './browse'
import { createHousekeeping } from './foundation/housekeeping'
import { openFoundation, type Foundation } from './foundation/open'
import { runFeatures } from './foundation/runFeatures'
import { createIngest } from './ingest'
import { packagePath } from './paths'
import type { Context, Feature } from './runtime/context'
import { createLog } from './runtime/log'
import type { Settings } from './runtime/settings'
import { StartError } from './runtime/startError'
import { createDemoSource } from './sources/demo'
import type { MatchSource } from './sources/source'
import { createValveSource } from './sources/valve'
import { ingestStoreOf } from './store/ingestStore'
import { createStreams } from './streams'

/** How long requests that are under way get to finish at a stop. */
const DRAIN_MS = 2000

export interface BackendOptions {
  settings: Settings
  /** The stand-in's script, in place of Valve or the demo. */
  source?: MatchSource
  inMemory?: boolean
  webRoot?: string
  log?: Logger
}

export interface Backend {
  url: string
  app: FastifyInstance
  context: Context
  stop(): Promise<void>
}

function createFeatures(
  foundation: Foundation,
  script?: MatchSource,
): Feature[] {
  const { context, store } = foundation
  const source =
    script ??
    (context.isDemo ? createDemoSource() : createValveSource(context.settings))
  return [
    createIngest(context, { source, store: ingestStoreOf(store) }),
    createStreams(context),
    createAlerts(context),
    createBrowse(context),
    createHousekeeping(foundation),
  ]
}

async function listen(
  app: FastifyInstance,
  { HOST, PORT }: Settings,
): Promise<string> {
  await app.ready()
  try {
    await app.listen({ host: HOST, port: PORT })
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException
    if (code === 'EADDRINUSE')
      throw new StartError(`PORT ${PORT} is already in use`)
    const setting = code === 'EACCES' ? `PORT ${PORT}` : `HOST ${HOST}`
    throw new StartError(`${setting} cannot be listened on: ${message}`)
  }
  const { port } = app.server.address() as AddressInfo
  return `http://${HOST.includes(':') ? `[${HOST}]` : HOST}:${port}`
}

async function closeApp(app: FastifyInstance): Promise<void> {
  const deadline = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS)
  await app.close()
  clearTimeout(deadline)
}

/** Resolves once the backend can serve. Its jobs go on in the background until `stop`. */
export async function startBackend({
  settings,
  source,
  inMemory = false,
  webRoot = packagePath('dist/web'),
  log = createLog(settings),
}: BackendOptions): Promise<Backend> {
  const isDemo = source !== undefined || !settings.STEAM_API_KEY
  const foundation = await openFoundation({ settings, isDemo, inMemory, log })
  const { context, database, store } = foundation
  try {
    const features = createFeatures(foundation, source)
    const app = await createApp(foundation, features, webRoot)
    await store.catchUp()
    const url = await listen(app, settings)

    const running = new AbortController()
    const jobs = runFeatures(foundation, features, running.signal)
    const stop = once(async () => {
      running.abort()
      await Promise.all([jobs, closeApp(app)])
      await database.close()
    })
    return { url, app, context, stop }
  } catch (error) {
    await database.close()
    throw error
  }
}
