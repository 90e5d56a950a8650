import { setMaxListeners } from 'node:events'
import type { Logger } from 'pino'
import type { Feature } from '../runtime/context'
import { pause } from '../runtime/pause'
import type { Foundation } from './open'

const RESTART_MS = 1000

/** Starts a job again if it fails, so that one feature's fault stops neither it nor the others. */
async function supervise(
  job: () => Promise<void> | undefined,
  signal: AbortSignal,
  log: Logger,
): Promise<void> {
  while (!signal.aborted) {
    try {
      return await job()
    } catch (err) {
      if (!signal.aborted) log.error({ err }, 'A job failed, and will restart')
      await pause(RESTART_MS, signal)
    }
  }
}

/** Runs the features' jobs, the leader's whenever this backend leads, until `stop` aborts. */
export async function runFeatures(
  { database, store, health, context: { log } }: Foundation,
  features: Feature[],
  stop: AbortSignal,
): Promise<void> {
  async function runAll(
    kind: 'serve' | 'lead',
    signal: AbortSignal,
  ): Promise<void> {
    // Every loop of every feature listens to this one signal.
    setMaxListeners(0, signal)
    await Promise.all(
      features.map((feature) =>
        supervise(() => feature[kind]?.(signal), signal, log),
      ),
    )
  }

  async function lead(signal: AbortSignal): Promise<void> {
    await store.beginTerm()
    health.isLeader = true
    log.debug('This backend now reads the sources')
    await runAll('lead', signal)
    health.isLeader = false
  }

  const member = { lead, catchUp: () => store.catchUp() }
  await Promise.all([
    runAll('serve', stop),
    supervise(() => database.join(member, stop), stop, log),
  ])
}
