import type { Session } from './session'

/** Longer than a request may take, so that only silence counts as a stall. */
const STALL_MS = 12_000
const FIRST_RETRY_MS = 1000
const LONGEST_RETRY_MS = 15_000

/** Whether a cast that is not playing has had long enough, and should be loaded again. */
export function isRetryDue(session: Session, now: number): boolean {
  const { playback, playbackSince, failures, pausedAt } = session
  if (pausedAt) return false
  const waitedMs = now - playbackSince
  if (playback === 'failed')
    return (
      waitedMs >= Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS)
    )
  return (
    (playback === 'connecting' || playback === 'buffering') &&
    waitedMs >= STALL_MS
  )
}
