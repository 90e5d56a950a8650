import AsyncStorage from '@react-native-async-storage/async-storage'
import fc from 'fast-check'
import { dropFollow, keyOf, putFollow, type Follow } from './ledger'
import { LEDGER_KEY, LedgerStore } from './ledgerStore'
import { syncFollows, type FollowServer } from './sync'

const SETTINGS = {
  notificationsEnabled: true,
  dataSaver: false,
  timeFormat: '24h',
} as const

const team = (targetId: string, notify = true): Follow => ({
  targetType: 'team',
  targetId,
  notify,
  name: `Team ${targetId}`,
  createdAt: '2026-08-13T10:00:00.000Z',
})

const statesOf = (follows: Iterable<Follow>) =>
  [...follows].map((follow) => `${keyOf(follow)} ${follow.notify}`).sort()

/** `call` decides what becomes of each request. */
function fakeServer(call = async <T>(apply: () => T) => apply()) {
  const held = new Map<string, Follow>()
  const writes: string[] = []
  const server: FollowServer = {
    putInstall: () => call(() => [...held.values()]),
    putFollow: (follow) =>
      call(() => {
        if (follow.targetId === 'unknown') return false
        writes.push(`put ${follow.targetId}`)
        held.set(keyOf(follow), { ...team(follow.targetId), ...follow })
        return true
      }),
    deleteFollow: (target) =>
      call(() => {
        writes.push(`delete ${target.targetId}`)
        held.delete(keyOf(target))
      }),
  }
  const sync = (store: LedgerStore) => syncFollows(store, server, SETTINGS)
  return { held, writes, sync }
}

async function syncedPhone(...ids: string[]) {
  const server = fakeServer()
  const store = new LedgerStore()
  for (const id of ids) await store.edit(putFollow(team(id)))
  await server.sync(store)
  server.writes.length = 0
  return { ...server, store }
}

const idsIn = (store: LedgerStore) =>
  store.state.get().ledger.follows.map(({ targetId }) => targetId)

beforeEach(() => AsyncStorage.clear())

test('pending changes survive a restart and keep their order', async () => {
  const { store, sync, writes } = await syncedPhone('1')
  void store.edit(putFollow(team('3')))
  void store.edit(dropFollow(team('1')))
  await store.edit(putFollow(team('2')))
  await sync(new LedgerStore())
  expect(writes).toEqual(['put 3', 'delete 1', 'put 2'])
})

test('a server that lost its database is told everything again', async () => {
  const { store, sync, held, writes } = await syncedPhone('1', '2')
  held.clear()
  await sync(store)
  expect(writes).toEqual(['put 1', 'put 2'])
})

test('a refused follow stays pending and holds up no other', async () => {
  const { store, sync, writes } = await syncedPhone()
  await store.edit(putFollow(team('unknown')))
  await store.edit(putFollow(team('2')))
  await expect(sync(store)).rejects.toThrow('refused')
  expect(writes).toEqual(['put 2'])
  expect(idsIn(store)).toEqual(['unknown', '2'])
  expect(store.state.get().ledger.pending.map(keyOf)).toEqual(['team/unknown'])
})

test.each([
  ['cut short', (text: string) => text.slice(0, 60)],
  ['empty', () => ''],
  ['null', () => 'null'],
  ['of another shape', () => '{"follows":7,"pending":[3],"isWhole":true}'],
  ['bad in one entry', (text: string) => text.replace('"Team 2"', '[]')],
])('storage that is %s takes no follow with it', async (_how, damage) => {
  const { sync, writes } = await syncedPhone('1', '2')
  const text = await AsyncStorage.getItem(LEDGER_KEY)
  await AsyncStorage.setItem(LEDGER_KEY, damage(text!))
  // The fan goes on offline, and restarts again before the server is reached.
  await new LedgerStore().edit(putFollow(team('3')))

  const store = new LedgerStore()
  await sync(store)
  expect(idsIn(store).sort()).toEqual(['1', '2', '3'])
  expect(writes).toEqual(['put 3'])
})

test('an edit that storage refuses is kept, and saved with the next', async () => {
  const { store } = await syncedPhone()
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('full'))
  await store.edit(putFollow(team('1')))
  expect(store.state.get().storage).toBe('failed')
  expect(idsIn(store)).toEqual(['1'])

  await store.edit(putFollow(team('2')))
  const restarted = new LedgerStore()
  await restarted.save()
  expect(idsIn(restarted)).toEqual(['1', '2'])
})

test("two browser tabs keep each other's follows", async () => {
  const { store, sync, held } = await syncedPhone()
  const otherTab = new LedgerStore()
  await otherTab.edit(putFollow(team('1')))
  await sync(otherTab)
  await store.edit(putFollow(team('2')))
  await sync(store)
  expect([...held.keys()]).toEqual(['team/1', 'team/2'])
})

test('whatever the network does, the server ends up with what the fan chose', async () => {
  const tap = fc.record({
    follow: fc.record({
      targetType: fc.constantFrom('team', 'league'),
      targetId: fc.constantFrom('1', '2', '3'),
      notify: fc.boolean(),
    }),
    isUnfollow: fc.boolean(),
  })
  const request = fc.record({
    fate: fc.constantFrom('ok', 'ok', 'ok', 'lost', 'unanswered', 'late'),
    tapsMeanwhile: fc.array(tap, { maxLength: 2 }),
  })
  const step = fc.oneof(
    tap,
    fc.constantFrom('sync', 'sync', 'restart', 'serverWiped', 'lateArrival'),
  )

  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { size: 'medium' }),
      fc.array(request, { size: 'medium' }),
      async (steps, plannedRequests) => {
        await AsyncStorage.clear()
        const requests = [...plannedRequests]
        const chosen = new Map<string, Follow>()
        const late: (() => unknown)[] = []
        let store = new LedgerStore()

        function press({
          follow,
          isUnfollow,
        }: (typeof requests)[0]['tapsMeanwhile'][0]) {
          const whole = { ...team(follow.targetId), ...follow }
          if (isUnfollow) chosen.delete(keyOf(whole))
          else chosen.set(keyOf(whole), whole)
          void store.edit(isUnfollow ? dropFollow(whole) : putFollow(whole))
        }
        const { held, sync } = fakeServer(async (apply) => {
          const { fate = 'ok', tapsMeanwhile = [] } = requests.shift() ?? {}
          tapsMeanwhile.forEach(press)
          if (fate === 'ok') return apply()
          if (fate === 'unanswered') apply()
          if (fate === 'late') late.push(apply)
          throw new Error(fate)
        })

        for (const next of steps) {
          if (next === 'sync') await sync(store).catch(() => {})
          else if (next === 'serverWiped') held.clear()
          else if (next === 'lateArrival') late.pop()?.()
          else if (next === 'restart') {
            await store.save()
            store = new LedgerStore()
          } else press(next)
        }
        requests.length = 0
        await sync(store)

        const { follows, pending } = store.state.get().ledger
        expect(statesOf(follows)).toEqual(statesOf(chosen.values()))
        expect(statesOf(held.values())).toEqual(statesOf(chosen.values()))
        expect(pending).toEqual([])
      },
    ),
    { seed: 1, numRuns: 200 },
  )
})
