// Everything that can happen to a session, as pure functions of it and the server's time.
import type { CastOffer } from '@lmt/core/api/streams'
import {
  isOver,
  wantsMedia,
  type Mode,
  type Playback,
  type Session,
  type Size,
} from './session'
import {
  BLINK_MS,
  castDelay,
  freeze,
  isHeld,
  syncAt,
  thaw,
  withDelay,
} from './sync'

export type Change = (session: Session, now: number) => Session

/** A live playlist holds about 30 s, and a player starts some 6 s from its end. */
const LONGEST_LAG_MS = 20_000
/** Shorter stalls come with every seek and change of quality. */
const NOTICEABLE_STALL_MS = 1000

const enter = (session: Session, playback: Playback, now: number): Session =>
  session.playback === playback
    ? session
    : { ...session, playback, playbackSince: now }

/** Starts again at the live edge, where the player lags by nothing. */
export const reload: Change = (session, now) => ({
  ...session,
  sync: {
    ...session.sync,
    lagMs: 0,
    frozen: isHeld(session.sync) ? session.sync.frozen : null,
  },
  playback: 'connecting',
  playbackSince: now,
  pausedAt: null,
  load: session.load + 1,
  offer: null,
})

/** Another cap on quality is another source, which the player starts at the live edge. */
export const recap: Change = (session, now) =>
  session.mode === 'watch' && session.offer && wantsMedia(session)
    ? { ...reload(session, now), load: session.load, offer: session.offer }
    : session

export const retry: Change = (session, now) =>
  reload({ ...session, failures: session.failures + 1 }, now)

export const switchTo =
  (mode: Mode): Change =>
  (session, now) =>
    reload({ ...session, mode, size: 'expanded', failures: 0 }, now)

export const offered =
  (offer: CastOffer): Change =>
  (session, now) =>
    session.mode === 'listen' && offer.audioKbps === null
      ? end('noAudio')(session, now)
      : { ...session, offer }

export const ready: Change = (session, now) => {
  if (!wantsMedia(session) || !session.offer) return session
  const { sync, playback, playbackSince, pausedAt } = session
  // Stats run through a stall, so a synced fan's are put back by as much afterwards.
  const stallMs =
    playback === 'buffering' && !pausedAt ? now - playbackSince : 0
  const lagMs =
    sync.offsetMs > 0 && stallMs >= NOTICEABLE_STALL_MS ? stallMs : 0
  return {
    ...enter(session, 'playing', now),
    failures: 0,
    sync: { ...sync, lagMs: sync.lagMs + lagMs },
  }
}

export const stall: Change = (session, now) =>
  session.playback === 'playing' ? enter(session, 'buffering', now) : session

export const fail: Change = (session, now) =>
  wantsMedia(session) ? enter(session, 'failed', now) : session

export const end =
  (why: 'ended' | 'noAudio'): Change =>
  (session, now) => ({
    ...enter(session, why, now),
    sync: thaw(session.sync, now),
    pausedAt: null,
  })

/** A phone pauses video itself as the app leaves, just before or after this. That is not the fan's pause. */
export const suspend: Change = (session, now) => {
  if (session.mode !== 'watch' || isOver(session)) return session
  const isPhonesPause = now - (session.pausedAt ?? 0) < BLINK_MS
  return enter(isPhonesPause ? resume(session, now) : session, 'suspended', now)
}

export const wake: Change = (session, now) =>
  session.playback === 'suspended' && !session.pausedAt
    ? reload(session, now)
    : session

export const pause: Change = (session, now) =>
  session.pausedAt || isOver(session) || session.playback === 'suspended'
    ? session
    : { ...session, pausedAt: now, sync: freeze(session.sync, 'lagMs', now) }

/** Goes on from where it stopped, if the cast still holds that moment. */
export const resume: Change = (session, now) => {
  const { pausedAt, playback, sync } = session
  if (!pausedAt) return session
  if (playback !== 'playing' || sync.lagMs + now - pausedAt > LONGEST_LAG_MS)
    return reload(session, now)
  return { ...session, pausedAt: null, sync: thaw(sync, now) }
}

export const resize =
  (size: Size): Change =>
  (session) => ({ ...session, size })

export const showSheet =
  (sheet: Session['sheet']): Change =>
  (session) => ({ ...session, sheet })

/** Stops the stats while the cast plays on and catches up. */
export const holdStats: Change = (session, now) => {
  const playing = resume(session, now)
  return { ...playing, sync: freeze(playing.sync, 'offsetMs', now) }
}

export const releaseStats: Change = (session, now) =>
  isHeld(session.sync) ? { ...session, sync: thaw(session.sync, now) } : session

export const setDelay =
  (delayMs: number): Change =>
  (session, now) => ({
    ...session,
    sync: withDelay(releaseStats(session, now).sync, delayMs, now),
  })

export const nudge =
  (byMs: number): Change =>
  (session, now) =>
    setDelay(castDelay(session.sync, now).delayMs + byMs)(session, now)

export const stopSyncing: Change = (session) => ({
  ...session,
  sync: syncAt(0),
})
