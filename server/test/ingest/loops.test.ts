import { setImmediate } from 'node:timers/promises'
import { MINUTE_MS } from '@lmt/core/time'
import { pino } from 'pino'
import { expect, onTestFinished, test, vi } from 'vitest'
import { createIngest } from '../../src/ingest'
import type { Context } from '../../src/runtime/context'
import { HealthRecord } from '../../src/runtime/health'
import { createScriptedSource } from '../../src/sources/scripted'
import type { MatchSource } from '../../src/sources/source'
import { eventually } from '../support/following'
import { frame } from '../support/league'
import { MemoryStore } from '../support/memoryStore'

function lead(source: MatchSource, store = new MemoryStore()) {
  const health = new HealthRecord()
  const context = {
    settings: { SOURCE_POLL_MS: 2 },
    health,
    log: pino({ level: 'silent' }),
  }
  const term = new AbortController()
  const leading = createIngest(context as unknown as Context, { source, store })
    .lead!(term.signal)
  const stop = () => (term.abort(), leading)
  onTestFinished(stop)
  return { store, health, stop }
}

const statuses = (store: MemoryStore) =>
  store.series.map(({ status }) => status)
const clockIn = (store: MemoryStore) => store.series[0]?.games[0]?.clockSec ?? 0

test('a scripted match is followed from its schedule to its result', async () => {
  const source = createScriptedSource()
  const { store } = lead(source)
  const [match, dropped] = [source.addMatch({ bestOf: 1 }), source.addMatch()]
  await eventually(() => statuses(store)).toEqual(['scheduled', 'scheduled'])
  const game = match.startGame()
  dropped.setStatus('cancelled')
  await eventually(() => statuses(store)).toEqual(['live', 'cancelled'])
  await eventually(() => clockIn(store)).toBeGreaterThan(0)
  game.end('dire')
  await eventually(() => store.series[0]).toMatchObject({
    status: 'finished',
    scoreB: 1,
  })
  expect(store.alerts).toEqual([store.series[0]!.id])
})

test.each([
  ['is refused', false],
  ['lands but seems to fail', true],
])('a commit that %s loses nothing and repeats nothing', async (_, lands) => {
  const source = createScriptedSource()
  const store = new MemoryStore()
  const failedOnce = new Set<number>()
  vi.spyOn(store, 'commit').mockImplementation(async (changes) => {
    const seq = changes.matches[0]?.state.seq ?? 0
    const fails = !failedOnce.has(seq)
    failedOnce.add(seq)
    if (lands || !fails) store.write(changes)
    if (fails) throw new Error('The connection was lost')
  })
  const match = source.addMatch({ bestOf: 1 })
  lead(source, store)
  await eventually(() => statuses(store)).toEqual(['scheduled'])
  const game = match.startGame({ clockSec: 60 })
  await eventually(() => clockIn(store)).toBeGreaterThan(65)
  game.end('radiant')
  await eventually(() => store.series).toMatchObject([
    { status: 'finished', scoreA: 1 },
  ])
  expect(store.alerts).toHaveLength(1)
})

test('case 25: a new leader goes on with the same match, and does not alert again', async () => {
  const source = createScriptedSource()
  source.addMatch().startGame({ clockSec: 60 })
  const { store, stop } = lead(source)
  await eventually(() => clockIn(store)).toBeGreaterThan(60)
  await stop()
  const clock = clockIn(store)
  lead(source, store)
  await eventually(() => clockIn(store)).toBeGreaterThan(clock + 30)
  expect([statuses(store), store.alerts.length]).toEqual([['live'], 1])
})

test('neither polls nor commits overlap, however slow they are', async () => {
  const source = createScriptedSource()
  const store = new MemoryStore()
  source.addMatch().startGame({ clockSec: 60 })
  let overlaps = 0
  function slowed<Args extends unknown[], Value>(
    work: (...args: Args) => Promise<Value>,
  ) {
    let running = 0
    return async (...args: Args) => {
      overlaps += running++
      for (let turn = 0; turn < 2000; turn++) await setImmediate()
      running--
      return work(...args)
    }
  }
  source.liveGames = slowed(source.liveGames.bind(source))
  store.commit = slowed(store.commit.bind(store))
  lead(source, store)
  await eventually(() => clockIn(store)).toBeGreaterThan(70)
  expect(overlaps).toBe(0)
})

test('a league whose schedule fails does not keep back those asked for with it', async () => {
  const source = createScriptedSource()
  const broken = source.addLeague()
  const schedules = source.schedules.bind(source)
  source.schedules = (ids) =>
    ids.includes(broken.id)
      ? Promise.reject(new Error('HTTP 500'))
      : schedules(ids)
  source.addMatch()
  const { store, health } = lead(source)
  await eventually(() => statuses(store)).toEqual(['scheduled'])
  await eventually(() => health.sources.schedules?.error).toBe('HTTP 500')
})

test('ingestion starts once the store can be read', async () => {
  const source = createScriptedSource()
  const store = new MemoryStore()
  source.addMatch()
  vi.spyOn(store, 'loadMatches').mockRejectedValueOnce(
    new Error('The database is starting'),
  )
  lead(source, store)
  await eventually(() => statuses(store)).toEqual(['scheduled'])
})

test('a backlog is played in its own time, in few commits, with no alert, and only once', async () => {
  const start = Date.now() - 60 * MINUTE_MS
  const moments = Array.from({ length: 600 }, (_, poll) => start + poll * 5000)
  const asked: number[] = []
  const source = Object.assign(createScriptedSource(), {
    backlog: () => moments,
    async liveGames(now: number) {
      if (!moments.includes(now)) throw new Error('The present is not scripted')
      asked.push(now)
      return {
        frames: [frame(1, { clock: (now - start) / 1000 })],
        unreadableIds: [],
      }
    },
  })
  const first = lead(source)
  await eventually(() => first.health.sources.liveGames).toBeDefined()
  await first.stop()
  const { store } = first
  expect(store.series[0]?.games).toMatchObject([
    { startedAt: start, updatedAt: moments.at(-1) },
  ])
  expect(store.commits).toBeLessThan(6)

  const second = lead(source, store)
  await eventually(() => second.health.sources.liveGames).toBeDefined()
  expect([asked, store.alerts]).toEqual([moments, []])
})
