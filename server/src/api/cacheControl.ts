/**
 * A shared cache may answer a second's crowd with one reply. The device's own cache always asks
 * again, and by a client's next poll the shared copy of its last reply is long gone.
 */
export const CHANGING = 'max-age=0, s-maxage=1'

/** For bytes that no later revision can change. */
export const SETTLED = 'max-age=3600'

export const IMMUTABLE = 'public, max-age=31536000, immutable'
export const REVALIDATED = 'no-cache'
export const UNCACHED = 'no-store'

export const publicFor = (seconds: number): string =>
  `public, max-age=${seconds}`
