import { setImmediate as yieldToRequests } from 'node:timers/promises'
import chunk from 'lodash/chunk'
import max from 'lodash/max'
import type { MatchSource } from '../sources/source'
import { allMatches, type Tracker } from '../tracker/series/tracker'
import { createJobs } from './jobs'
import type { Ledger, LedgerOptions } from './ledger'

const MOMENTS_A_COMMIT = 250

/**
 * Plays a source's past moments as polls, through the same jobs as the present, but one after
 * another and with no alerts. Moments that the store already has are skipped.
 */
export async function playBacklog(
  source: MatchSource,
  ledger: Ledger,
  { store, onFault }: LedgerOptions,
  signal: AbortSignal,
): Promise<void> {
  const storedUntil =
    max(allMatches(ledger.tracker).map(({ state }) => state.time)) ?? 0
  const moments = (source.backlog?.(Date.now(), storedUntil) ?? []).filter(
    (time) => time > storedUntil,
  )
  const [first = 0, last = 0] = [moments[0], moments.at(-1)]
  const pollMs = (last - first) / Math.max(1, moments.length - 1)
  const jobs = createJobs({ source, store, pollMs, isCatchingUp: true })

  async function play(
    tracker: Tracker,
    now: number,
    poll: number,
  ): Promise<Tracker> {
    for (const job of jobs.filter(({ period }) => poll % period === 0)) {
      const news = await job.fetch(tracker, now)
      tracker = news?.step(tracker, { now, pollMs, onFault }) ?? tracker
      news?.onStored?.()
    }
    await yieldToRequests()
    return tracker
  }

  for (const polls of chunk([...moments.entries()], MOMENTS_A_COMMIT)) {
    if (signal.aborted) return
    await ledger.transact(
      async (tracker) => {
        for (const [poll, now] of polls)
          tracker = await play(tracker, now, poll)
        return tracker
      },
      { alerts: false },
    )
  }
}
