import { once } from 'node:events'
import { createServer, type ServerResponse } from 'node:http'
import { json } from 'node:stream/consumers'
import type { RelayCall } from '../../src/alerts/relays/relay'
import { listenOnLoopback } from './loopback'

type Answer = (reply: ServerResponse, call: RelayCall) => unknown

const take: Answer = (reply) => reply.end()

/** An operator's push relay on loopback. Its first calls get the queued `answers`, and the rest a 200. */
export async function startPushRelay(...answers: Answer[]) {
  const calls: RelayCall[] = []
  const server = createServer(async (request, reply) => {
    const call = (await json(request).catch(() => null)) as RelayCall | null
    if (!call) return
    calls.push(call)
    await (answers.shift() ?? take)(reply, call)
  })
  const { port, url } = await listenOnLoopback(server)

  return {
    url: `${url}/push`,
    server,
    answers,
    calls,
    /** Every install that was posted, as often as it was. */
    installIds: () =>
      calls.flatMap((call) =>
        call.recipients.map(({ installId }) => installId),
      ),
    async stop() {
      server.closeAllConnections()
      await once(server.close(), 'close')
    },
    restart: () => listenOnLoopback(server, port),
  }
}

export const status =
  (code: number, headers = {}): Answer =>
  (reply) =>
    reply.writeHead(code, headers).end()
