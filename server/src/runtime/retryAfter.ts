import clamp from 'lodash/clamp'

/** The wait that a Retry-After header asks for, in seconds or as a date. 0 if it asks for none. */
export function retryAfterMs(
  header: string | null | undefined,
  longestMs: number,
): number {
  const waitMs = Number(header) * 1000 || Date.parse(header ?? '') - Date.now()
  return clamp(waitMs || 0, 0, longestMs)
}
