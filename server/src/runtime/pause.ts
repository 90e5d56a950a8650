import { setTimeout as sleep } from 'node:timers/promises'

/** A wait that the signal cuts short, without an error. */
export const pause = (ms: number, signal: AbortSignal): Promise<void> =>
  sleep(ms, undefined, { signal }).catch(() => {})
