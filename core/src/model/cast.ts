export const CAST_MATCHES = ['teams', 'league'] as const
export const CAST_MEDIA = ['none', 'videoOnly', 'videoAndAudio'] as const

/** A live stream that covers a match. */
export interface Cast {
  /** The channel's login. */
  channel: string
  language: string
  viewers: number
  matchedBy: (typeof CAST_MATCHES)[number]
  /** What the backend can relay of it. */
  media: (typeof CAST_MEDIA)[number]
}
