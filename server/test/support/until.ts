import { setTimeout as sleep } from 'node:timers/promises'

/** Waits for `check` to give something truthy without throwing. Benchmarks use it too. */
export async function until<T>(
  check: () => T | Promise<T>,
  timeoutMs = 45_000,
) {
  const deadline = performance.now() + timeoutMs
  let cause: unknown
  while (performance.now() < deadline) {
    try {
      const value = await check()
      if (value) return value as Exclude<typeof value, false | null | undefined>
    } catch (error) {
      cause = error
    }
    await sleep(25)
  }
  throw new Error(`This never came true: ${check}`, { cause })
}
