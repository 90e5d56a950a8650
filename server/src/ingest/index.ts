import type { Context, Feature } from '../runtime/context'
import { repeat } from '../runtime/repeat'
import type { MatchSource } from '../sources/source'
import type { Notes } from '../tracker/series/match'
import { playBacklog } from './backlog'
import { createJobs } from './jobs'
import { Ledger, type LedgerOptions } from './ledger'
import { runJobs } from './loops'
import type { IngestStore } from './storage'

export type { Notes }

/** Follows a source into the store. Each term as leader starts afresh from what the store has. */
export function createIngest(
  context: Context,
  { source, store }: { source: MatchSource; store: IngestStore<Notes> },
): Feature {
  const { settings, log } = context
  const pollMs = settings.SOURCE_POLL_MS
  const options: LedgerOptions = {
    store,
    pollMs,
    featuredId: settings.FEATURED_LEAGUE_ID,
    onFault: (error) =>
      log.error(
        { err: error },
        'A game or a scheduled match could not be tracked',
      ),
  }
  return {
    lead(signal) {
      signal.addEventListener('abort', () => source.abandonCalls?.(), {
        once: true,
      })
      const ledger = new Ledger(options)
      // The jobs run until the signal aborts, so this repeats only when the start fails.
      return repeat(
        async () => {
          await ledger.open()
          await playBacklog(source, ledger, options, signal)
          await runJobs(
            createJobs({ source, store, pollMs, isCatchingUp: false }),
            ledger,
            context,
            signal,
          )
        },
        {
          periodMs: pollMs,
          signal,
          onError: (error) =>
            log.error({ err: error }, 'Ingestion could not start'),
        },
      )
    },
  }
}
