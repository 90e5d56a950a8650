import { MINUTE_MS } from '../time'

export const CAST_MATCHES = ['teams', 'league'] as const
export const CAST_MEDIA = ['none', 'videoOnly', 'videoAndAudio'] as const

/** How far stats can be held behind, and so how long casts stay listed after a match. */
export const LONGEST_CAST_DELAY_MS = 15 * MINUTE_MS

/** A live stream that covers a match. */
export interface Cast {
  /** The channel's login. */
  channel: string
  language: string
  viewers: number
  matchedBy: (typeof CAST_MATCHES)[number]
  /** What the backend can relay of it. Audio is assumed until the cast has been resolved. */
  media: (typeof CAST_MEDIA)[number]
}
