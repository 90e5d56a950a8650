import createError from 'http-errors'

/** A file, or a stretch of one, at the origin. It never reaches a client or the log. */
export interface Location {
  url: string
  range?: { offset: number; length: number }
}

export interface Download {
  /** After redirects: what the addresses inside a playlist are relative to. */
  url: string
  bytes: Buffer
}

/** Where the media of casts comes from: the operator's feeds or the demo's sample. */
export interface Origin {
  /** The address of a channel's master playlist. */
  resolve(channel: string): Promise<string>
  download(location: Location, mostBytes: number): Promise<Download>
}

/** A failure that a client may read. Its message must hold no address of the origin. */
export const originError = (
  message: string,
  details: { isExpired?: boolean } = {},
): Error => createError(502, message, { expose: true, ...details })

export const isExpired = (error: unknown): boolean =>
  (error as { isExpired?: boolean }).isExpired === true
