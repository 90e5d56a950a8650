import { pause } from './pause'

const LONGEST_BACK_OFF_PERIODS = 12

export interface RepeatOptions {
  periodMs: number
  /** The wait after a first failure. It doubles with each further one. Defaults to the period. */
  retryMs?: number
  signal: AbortSignal
  onError(error: Error): void
}

/** Runs a job every period until the signal aborts. Runs never overlap, and failures back off. */
export async function repeat(
  job: () => Promise<unknown>,
  { periodMs, retryMs = periodMs, signal, onError }: RepeatOptions,
): Promise<void> {
  let failures = 0
  while (!signal.aborted) {
    const startedAt = performance.now()
    let waitMs = periodMs
    try {
      await job()
      failures = 0
    } catch (error) {
      if (!signal.aborted) onError(error as Error)
      waitMs = retryMs * Math.min(2 ** failures++, LONGEST_BACK_OFF_PERIODS)
    }
    const leftMs = Math.max(0, startedAt + waitMs - performance.now())
    await pause(leftMs, signal)
  }
}
