import {
  createServer,
  type IncomingMessage,
  type RequestListener,
  type Server,
  type ServerResponse,
} from 'node:http'
import type { Socket } from 'node:net'

/** Longer than the slowest poll interval, and than nginx keeps an idle upstream connection. */
const KEEP_ALIVE_MS = 75_000
/** A client that neither sends nor reads for this long is dropped, with what was queued for it. */
const STALL_MS = 60_000
const SLOWEST_REQUEST_MS = 30_000
/** Real clients wait for each reply. One that piles up requests without reading is dropped. */
const MOST_QUEUED_REPLIES = 16

const queuedReplies = new WeakMap<Socket, number>()

function admitQueued(
  { socket }: IncomingMessage,
  response: ServerResponse,
): boolean {
  const count = (change: number): number => {
    const queued = (queuedReplies.get(socket) ?? 0) + change
    queuedReplies.set(socket, queued)
    return queued
  }
  response.once('socket', () => count(-1))
  if (count(+1) > MOST_QUEUED_REPLIES) socket.destroy()
  return !socket.destroyed
}

export function createHttpServer(listener: RequestListener): Server {
  return createServer(
    { keepAliveTimeout: KEEP_ALIVE_MS, requestTimeout: SLOWEST_REQUEST_MS },
    (request, response) => {
      // A response has no socket while an earlier one on its connection is still going out.
      if (!response.socket && !admitQueued(request, response)) return
      listener(request, response)
      // Most polls have gone out by now, and are spared the cost of a timer.
      if (!response.writableFinished) response.setTimeout(STALL_MS)
    },
  )
}
