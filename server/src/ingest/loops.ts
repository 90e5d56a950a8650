import type { Context } from '../runtime/context'
import { pause } from '../runtime/pause'
import { repeat } from '../runtime/repeat'
import type { Job } from './jobs/job'
import type { Ledger } from './ledger'

const NOT_STORED = 'A reply could not be stored'

interface Runner {
  run(): Promise<void>
  /** Logs a failure once, however often it repeats. */
  report(error: Error): void
}

function runner(
  job: Job,
  ledger: Ledger,
  { health, log }: Context,
  signal: AbortSignal,
): Runner {
  let lastReason: string | null = null
  return {
    async run() {
      const news = await job.fetch(ledger.tracker, Date.now())
      if (!news || signal.aborted) return
      await ledger.apply(news.step).catch((error: Error) => {
        if (lastReason !== NOT_STORED)
          log.error({ err: error, source: job.name }, NOT_STORED)
        throw new Error(NOT_STORED)
      })
      news.onStored?.()
      if (news.failure) throw news.failure
      health.succeeded(job.name)
      if (lastReason !== null)
        log.info({ source: job.name }, 'The source is back')
      lastReason = null
    },
    // Only the message: an error's cause can quote a reply, and a reply can quote the key.
    report({ message }) {
      health.failed(job.name, message)
      if (message !== lastReason) log.warn({ source: job.name }, message)
      lastReason = message
    },
  }
}

/** Gives each job a loop of its own, so that a slow or dead route holds up no other. */
export async function runJobs(
  jobs: Job[],
  ledger: Ledger,
  context: Context,
  signal: AbortSignal,
): Promise<void> {
  const pollMs = context.settings.SOURCE_POLL_MS
  const onePoll = pause(pollMs, signal)
  const firstRuns = new Map<string, Promise<void>>()

  async function loop(job: Job, onRun: () => void): Promise<void> {
    const { run, report } = runner(job, ledger, context, signal)
    if (job.follows) await Promise.race([firstRuns.get(job.follows), onePoll])
    await repeat(() => run().finally(onRun), {
      periodMs: job.period * pollMs,
      retryMs: job.retry * pollMs,
      signal,
      onError: report,
    })
  }

  const loops: Promise<void>[] = []
  for (const job of jobs)
    firstRuns.set(
      job.name,
      new Promise((resolve) => loops.push(loop(job, resolve))),
    )
  await Promise.all(loops)
}
