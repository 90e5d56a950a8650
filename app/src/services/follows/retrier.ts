import { MINUTE_MS } from '@lmt/core/time'

const FIRST_WAIT_MS = 2000
const LONGEST_WAIT_MS = 5 * MINUTE_MS

type Job = () => Promise<void>

interface Retrier {
  /** Replaces the job, and wakes. */
  start(job: Job): void
  /** Runs the job now, or right after the run that is under way, and starts the back-off afresh. */
  wake(): void
  stop(): void
}

/** Repeats a job until it succeeds, waiting twice as long each time. Runs never overlap. */
export function createRetrier(
  onSettled: (succeeded: boolean) => void,
): Retrier {
  let job: Job | null = null
  let waitMs = FIRST_WAIT_MS
  let timer: ReturnType<typeof setTimeout> | undefined
  let isRunning = false
  let isWanted = false

  async function run(): Promise<void> {
    if (!job || isRunning) return
    isRunning = true
    isWanted = false
    const [{ status }] = await Promise.allSettled([job()])
    isRunning = false
    if (!job) return
    onSettled(status === 'fulfilled')
    if (isWanted) return run()
    if (status === 'fulfilled') return
    timer = setTimeout(run, waitMs)
    waitMs = Math.min(2 * waitMs, LONGEST_WAIT_MS)
  }

  function wake(): void {
    clearTimeout(timer)
    waitMs = FIRST_WAIT_MS
    isWanted = true
    void run()
  }

  return {
    start(next) {
      job = next
      wake()
    },
    wake,
    stop() {
      job = null
      clearTimeout(timer)
    },
  }
}
