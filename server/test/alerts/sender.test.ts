import fc from 'fast-check'
import { expect, test } from 'vitest'
import { NotTakenError, type Relay } from '../../src/alerts/relays/relay'
import { describeOnBothOnDisk } from '../support/databases'
import { MATCH, useOutbox } from './support/outbox'

describeOnBothOnDisk('the sender', (newDatabase) => {
  const { db, reset, take, calls, pushed, addFollowers, goLive, send } =
    useOutbox(newDatabase)

  test('followers of either team or the league get one push each, 1,000 a call', async () => {
    const followers = [
      ...(await addFollowers(1100, 'team/1')),
      ...(await addFollowers(300, 'team/2')),
      ...(await addFollowers(300, 'league/9')),
      ...(await addFollowers(400, 'team/1', 'team/2', 'league/9')),
    ]
    await addFollowers(5, 'team/3', 'team/9', 'league/1')
    await goLive()
    await send()
    await send()
    expect(pushed()).toEqual(followers.sort())
    expect(calls.map(({ recipients }) => recipients.length)).toEqual([
      1000, 1000, 100,
    ])
  })

  test('an install that muted the follow, switched alerts off or has no token gets none', async () => {
    const [muted, off, tokenless, eager] = await addFollowers(4, 'team/1')
    const installs = db().updateTable('installs')
    await db()
      .updateTable('follows')
      .set({ notify: false })
      .where('install_id', '=', muted!)
      .execute()
    await installs
      .set({ notifications_enabled: false })
      .where('id', '=', off!)
      .execute()
    await installs
      .set({ push_token: null })
      .where('id', '=', tokenless!)
      .execute()
    await goLive()
    await send()
    expect(pushed()).toEqual([eager])
  })

  test('a match with a team not yet known still alerts', async () => {
    await addFollowers(1, 'league/9')
    await goLive()
    await send({ matches: [{ ...MATCH, teamB: null }] })
    expect(calls).toMatchObject([{ title: 'Abyss Wardens vs TBD' }])
  })

  test('an alert over 15 minutes late is dropped, and holds up no other', async () => {
    await addFollowers(1, 'team/1')
    await goLive('late', 16)
    await goLive('not on air', 15 - 0.5)
    await goLive('m1', 14)
    await send({ matches: [MATCH, { ...MATCH, id: 'late' }] })
    expect(calls).toMatchObject([{ matchId: 'm1' }])
  })

  test('a rejected token is cleared, unless the install has sent a new one', async () => {
    const [gone, renewed, fine] = await addFollowers(3, 'team/1')
    await goLive()
    const relay: Relay = async () => {
      await db()
        .updateTable('installs')
        .set({ push_token: 'new' })
        .where('id', '=', renewed!)
        .execute()
      return [`token-${gone}`, `token-${renewed}`, 'new', 'nul\0']
    }
    await send({ relay })
    const rows = await db()
      .selectFrom('installs')
      .select('push_token')
      .orderBy('id')
      .execute()
    expect(rows.map((row) => row.push_token)).toEqual([
      null,
      'new',
      `token-${fine}`,
    ])
  })

  test('case 25: senders that race push once', async () => {
    const followers = await addFollowers(6500, 'team/1', 'league/9')
    await goLive()
    await Promise.all([send(), send(), send()])
    expect(pushed()).toEqual(followers)
  })

  test('however the relay fails, two senders post each push until it may have arrived, and never after', async () => {
    const fate = fc.constantFrom('taken', 'notTaken', 'notTaken', 'unknown')
    await fc.assert(
      fc.asyncProperty(fc.array(fate, { minLength: 3 }), async (planned) => {
        await reset()
        const followers = await addFollowers(2100, 'team/1')
        await goLive()
        const fates = [...planned]
        const relay: Relay = async (call) => {
          const next = fates.shift()
          if (next === 'notTaken') throw new NotTakenError('busy')
          await take(call)
          if (next === 'unknown') throw new Error('timed out')
          return []
        }
        for (let round = 0; round <= planned.length; round++) {
          await Promise.allSettled([send({ relay }), send({ relay })])
        }
        expect(pushed()).toEqual(followers)
      }),
      { numRuns: 8 },
    )
  })

  test('a sender that dies before or after any one statement repeats no push', async () => {
    for (let lastStep = 0, died = true; died; lastStep++) {
      await reset()
      const followers = await addFollowers(1001, 'team/1')
      await goLive()
      let steps = 0
      function step<T>(value: T) {
        if (++steps > lastStep) throw new Error('killed')
        return value
      }
      const through = db().withPlugin({
        transformQuery: ({ node }) => step(node),
        transformResult: async ({ result }) => step(result),
      })
      // Between them, the two calls lead through a release and a clearing of tokens.
      const relay: Relay = async (call) => {
        step(call)
        if (call.recipients.length > 1) throw new NotTakenError('busy')
        await take(call)
        return [call.recipients[0]!.pushToken]
      }
      await send({ through, relay }).catch(() => {})
      died = steps > lastStep

      await send()
      expect(new Set(pushed()).size).toBe(pushed().length)
      if (lastStep === 0 || !died) expect(pushed()).toEqual(followers)
    }
  })
})
