// The backend's lean routes, and what the app holds of each.
import type { Shape } from '@lmt/core/codec/shape'
import { cursorOf } from '@lmt/core/feed/fold'
import { gameShape } from '@lmt/core/feed/format'
import {
  castsShape,
  decodeMessage,
  liveListShape,
  mirrorMessage,
  stretchMessage,
  updateMessage,
} from '@lmt/core/feed/messages'
import { emptyMirror, updateMirror, type Mirror } from '@lmt/core/feed/mirror'
import { receive, type Tape } from '@lmt/core/feed/tape'
import type { Cast } from '@lmt/core/model/cast'
import type { GameDetail } from '@lmt/core/model/game'
import type { LiveList } from '@lmt/core/model/live'
import { api, type Params } from './api'
import { noteServerDate } from './serverClock'

/** A whole game's history can take longer than a poll on a slow network. */
const HISTORY_TIMEOUT_MS = 30_000

export interface MatchFeed {
  tape: Tape
  casts: Mirror<Cast[]>
}

export interface Span {
  from: number
  to: number
}

async function poll<T>(
  shape: Shape<T>,
  path: string,
  params: Params,
): Promise<T> {
  const askedAt = Date.now()
  // The default Accept header is 30 bytes longer, on every poll.
  const { data, headers } = await api.get<ArrayBuffer>(path, {
    params,
    responseType: 'arraybuffer',
    headers: { Accept: '*/*' },
  })
  noteServerDate(headers.date, askedAt)
  return decodeMessage(shape, new Uint8Array(data))
}

async function download<T>(
  shape: Shape<T>,
  path: string,
  params?: Params,
): Promise<T> {
  const { data } = await api.get<ArrayBuffer>(path, {
    params,
    responseType: 'arraybuffer',
    timeout: HISTORY_TIMEOUT_MS,
  })
  return decodeMessage(shape, new Uint8Array(data))
}

const matchPath = (matchId: string): string =>
  `/matches/${encodeURIComponent(matchId)}`

function requireTape(tape: Tape | null): Tape {
  if (!tape) throw new Error('The reply held no match')
  return tape
}

export async function pollLiveList(
  held = emptyMirror(liveListShape),
): Promise<Mirror<LiveList>> {
  return updateMirror(
    liveListShape,
    held,
    await poll(mirrorMessage, '/live/feed', { tag: held.tag || undefined }),
  )
}

export async function pollMatch(
  matchId: string,
  held: MatchFeed | undefined,
): Promise<MatchFeed> {
  const after = held && cursorOf(held.tape.head)
  const casts = held?.casts ?? emptyMirror(castsShape)
  const update = await poll(updateMessage, `${matchPath(matchId)}/feed`, {
    after,
    casts: casts.tag || undefined,
  })
  return {
    tape: requireTape(receive(held?.tape ?? null, after ?? null, update)),
    casts: updateMirror(castsShape, casts, update.casts),
  }
}

export async function downloadHistory(
  matchId: string,
  { from, to }: Span,
): Promise<Tape> {
  return requireTape(
    receive(
      null,
      null,
      await download(stretchMessage, `${matchPath(matchId)}/history`, {
        from,
        to,
      }),
    ),
  )
}

export const downloadGame = (gameId: string): Promise<GameDetail> =>
  download(gameShape, `/games/${encodeURIComponent(gameId)}/fold`)
