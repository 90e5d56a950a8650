import type { IncomingMessage, ServerResponse } from 'node:http'
import type { FastifyReply } from 'fastify'
import { Counter, type Registry } from 'prom-client'
import type { Store } from '../../store/store'
import type { Encoded } from './encoded'
import { Snapshot } from './snapshot'

/**
 * The first request for an address after a change takes its route, which validates it and builds
 * the reply. Every further one gets the same bytes before Fastify sees it.
 */
export class Polls {
  #snapshot: Snapshot
  #uncounted = 0

  constructor(store: Store, metrics: Registry) {
    this.#snapshot = new Snapshot(store)
    store.on('change', () => (this.#snapshot = new Snapshot(store)))
    const counter: Counter = new Counter({
      name: 'polls_from_memory_total',
      help: 'Requests answered with ready bytes, without their route',
      registers: [metrics],
      collect: () => {
        counter.inc(this.#uncounted)
        this.#uncounted = 0
      },
    })
  }

  /** Answers the request if its reply is ready, and says whether it did. */
  tryAnswer(request: IncomingMessage, response: ServerResponse): boolean {
    if (request.method !== 'GET') return false
    const encoded = this.#snapshot.byUrl.get(request.url as string)
    if (!encoded) return false
    this.#uncounted++
    encoded.send(request, response)
    return true
  }

  /** For routes whose reply depends on nothing but the address and the stored matches. */
  async answer(
    reply: FastifyReply,
    build: (snapshot: Snapshot) => Encoded | Promise<Encoded>,
  ): Promise<void> {
    const snapshot = this.#snapshot
    const encoded = await build(snapshot)
    snapshot.byUrl.set(reply.request.url, encoded)
    reply.hijack()
    encoded.send(reply.request.raw, reply.raw)
  }
}
