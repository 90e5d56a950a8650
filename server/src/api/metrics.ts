import type { FastifyInstance } from 'fastify'
import { collectDefaultMetrics, Gauge, Histogram } from 'prom-client'
import type { Foundation } from '../foundation/open'

export function measure(
  app: FastifyInstance,
  { context: { metrics }, store, health }: Foundation,
): void {
  const registers = [metrics]
  collectDefaultMetrics({ register: metrics })

  const durations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Requests that took their route',
    labelNames: ['route', 'status'],
    buckets: [0.005, 0.05, 0.25, 1, 8],
    registers,
  })
  app.addHook('onResponse', async ({ routeOptions }, reply) => {
    const labels = { route: routeOptions.url ?? '', status: reply.statusCode }
    durations.observe(labels, reply.elapsedTime / 1000)
  })

  new Gauge({
    name: 'matches_in_memory',
    help: 'Matches that are scheduled, live or just over',
    labelNames: ['status'],
    registers,
    collect() {
      this.reset()
      for (const { state } of store.board.matches.values())
        this.inc({ status: state.series.status })
    },
  })
  new Gauge({
    name: 'backend_is_leader',
    help: '1 on the backend that reads the sources',
    registers,
    collect() {
      this.set(Number(health.isLeader))
    },
  })
  new Gauge({
    name: 'source_last_success_timestamp_seconds',
    help: 'When each source last gave a good reply',
    labelNames: ['source'],
    registers,
    collect() {
      for (const [source, { lastSuccessAt }] of Object.entries(health.sources))
        this.set(
          { source },
          lastSuccessAt ? Date.parse(lastSuccessAt) / 1000 : 0,
        )
    },
  })
}
