import type { CastOffer } from '@lmt/core/api/streams'
import type { Cast } from '@lmt/core/model/cast'
import { syncAt, type Sync } from './sync'

export type Mode = 'watch' | 'listen'
export type Size = 'expanded' | 'docked' | 'full'

export type Playback =
  | 'connecting'
  | 'playing'
  | 'buffering'
  | 'failed'
  /** A video that was stopped because the app left the screen. */
  | 'suspended'
  | 'noAudio'
  | 'ended'

/** The one cast that the fan has on. */
export interface Session {
  matchId: string
  cast: Cast
  mode: Mode
  size: Size
  sheet: 'sync' | 'quality' | null
  sync: Sync
  playback: Playback
  playbackSince: number
  pausedAt: number | null
  /** Counts loads. Each starts at the cast's live edge. */
  load: number
  /** Loads in a row that did not play. */
  failures: number
  /** What the cast offers, once this load has learned it. */
  offer: CastOffer | null
}

export type Choice = Pick<Session, 'matchId' | 'cast' | 'mode'>

export const startSession = (
  choice: Choice,
  offsetMs: number,
  now: number,
): Session => ({
  ...choice,
  size: 'expanded',
  sheet: null,
  sync: syncAt(offsetMs),
  playback: 'connecting',
  playbackSince: now,
  pausedAt: null,
  load: 0,
  failures: 0,
  offer: null,
})

/** Whether the player should have a source, or be getting one. */
export const wantsMedia = ({ playback }: Session): boolean =>
  playback === 'connecting' ||
  playback === 'playing' ||
  playback === 'buffering'

export const isOver = ({ playback }: Session): boolean =>
  playback === 'ended' || playback === 'noAudio'

/** What to tell the fan. Null when all is well. */
export type Trouble =
  'connecting' | 'buffering' | 'retrying' | 'offline' | 'noAudio' | 'ended'

export function troubleOf(session: Session, offline: boolean): Trouble | null {
  const { playback, pausedAt, failures } = session
  if (playback === 'ended' || playback === 'noAudio') return playback
  if (playback === 'playing' || playback === 'suspended' || pausedAt)
    return null
  if (offline) return 'offline'
  return playback === 'failed' || failures > 0 ? 'retrying' : playback
}
