/** The Date header drops its milliseconds. */
const DATE_STEP_MS = 1000
/** A proxy may hand on a reply that is a moment old. */
const TOLERANCE_MS = 1500

let skewMs = 0

/** Revisions carry the server's time, and a phone's own clock can be minutes off. */
export const serverNow = (): number => Date.now() + skewMs

/**
 * A reply was dated at some point since it was asked for, at `askedAt` on the phone's clock. So a
 * slow one proves little, and our idea of the server's time changes only when a reply rules it out.
 */
export function noteServerDate(header: unknown, askedAt: number): void {
  const date = Date.parse(String(header))
  const leastMs = date - Date.now()
  const mostMs = date + DATE_STEP_MS - askedAt
  if (skewMs < leastMs - TOLERANCE_MS || skewMs > mostMs + TOLERANCE_MS)
    skewMs = leastMs + DATE_STEP_MS / 2
}
