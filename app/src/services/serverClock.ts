/** The Date header drops its milliseconds and takes time to arrive, so less than this is noise. */
const TOLERANCE_MS = 2000

let skewMs = 0

/** Revisions carry the server's time, and a phone's own clock can be minutes off. */
export const serverNow = (): number => Date.now() + skewMs

export function noteServerDate(header: unknown): void {
  const measuredMs = Date.parse(String(header)) + 500 - Date.now()
  if (Math.abs(measuredMs - skewMs) > TOLERANCE_MS) skewMs = measuredMs
}
