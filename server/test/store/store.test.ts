import type { Cast } from '@lmt/core/model/cast'
import { DAY_MS, HOUR_MS } from '@lmt/core/time'
import { beforeAll, expect, it } from 'vitest'
import { readMatches } from '../../src/store/readMatches'
import { Store } from '../../src/store/store'
import { openTestContext } from '../support/backend'
import { describeOnBoth } from '../support/databases'
import { Story } from './story'

const TEAM = {
  id: '1',
  name: 'Leviatán',
  tag: 'LEV',
  region: '',
  logoSource: '',
}
const LEAGUE = {
  id: '7',
  name: 'Worlds',
  tier: 'premium' as const,
  isChampionship: true,
  startsAt: Date.now(),
  endsAt: Date.now() + DAY_MS,
  lastActiveAt: 0,
}
const CAST: Cast = {
  channel: 'one',
  language: 'en',
  viewers: 5,
  matchedBy: 'teams',
  media: 'none',
}

describeOnBoth('the store', (newDatabase) => {
  let test: Awaited<ReturnType<typeof openTestContext>>
  beforeAll(async () => {
    test = await openTestContext({ env: await newDatabase() })
    return test.close
  })
  const rowsOf = (
    table: 'revisions' | 'folds' | 'alert_outbox',
    { id }: Story,
  ) =>
    test.store.db
      .selectFrom(table)
      .selectAll()
      .where('match_id', '=', id)
      .execute()
  const loaded = async (story: Story, since = 0) =>
    (await test.ingestStore.loadMatches(since)).find(
      ({ state }) => state.series.id === story.id,
    )

  it('gives back what was committed', async () => {
    const story = new Story().startGame().play(130)
    const notes = { missing: ['9'], odd: 'a\0b' }
    await test.commit({
      teams: [TEAM],
      leagues: [LEAGUE],
      matches: [{ ...story.change(), notes, nodeKey: '12' }],
    })
    expect(await loaded(story)).toEqual({ state: story.state, notes })
    expect(await test.ingestStore.loadTeams()).toEqual([TEAM])
    expect(await test.ingestStore.loadLeagues()).toEqual([LEAGUE])
    expect(await test.ingestStore.loadNodeKeys(['7', '8'])).toEqual(
      new Map([
        ['7', new Set(['12'])],
        ['8', new Set()],
      ]),
    )
    expect(test.context.onAir.featured()?.name).toBe('Worlds')
  })

  it('stores every revision, but a whole state only now and then', async () => {
    const story = new Story().startGame().play(250).endGame('dire')
    await test.commit({ matches: [story.change()] })
    expect(await rowsOf('revisions', story)).toHaveLength(253)
    const folds = await rowsOf('folds', story)
    expect(folds.map(({ seq }) => seq).sort((a, b) => a - b)).toEqual([
      1, 2, 120, 240, 253,
    ])
  })

  it('stores all of a poll or none of it, and serves only what it stored', async () => {
    const [stored, added] = [new Story(), new Story().startGame()]
    const repeated = stored.change()
    await test.commit({ matches: [repeated] })
    const { board } = test.store
    await expect(
      test.commit({
        teams: [{ ...TEAM, id: '99' }],
        matches: [added.change(Infinity, true), repeated],
      }),
    ).rejects.toThrow('duplicate key')
    expect(test.store.board).toBe(board)
    expect(await loaded(added)).toBeUndefined()
    expect(await rowsOf('alert_outbox', added)).toEqual([])
    expect(await test.ingestStore.loadTeams()).not.toContainEqual({
      ...TEAM,
      id: '99',
    })
  })

  it("keeps a query out of another caller's transaction", async () => {
    const { db } = test.store
    let outside: Promise<unknown> | undefined
    const undone = db.transaction().execute(async (transaction) => {
      await transaction
        .insertInto('alert_outbox')
        .values({ match_id: 'undone', live_at: new Date() })
        .execute()
      outside = db
        .insertInto('alert_outbox')
        .values({ match_id: 'kept', live_at: new Date() })
        .execute()
      await transaction.selectFrom('teams').select('id').execute()
      throw new Error('undo')
    })
    await expect(undone).rejects.toThrow('undo')
    await outside
    expect(
      await db
        .selectFrom('alert_outbox')
        .select('match_id')
        .where('match_id', 'in', ['undone', 'kept'])
        .execute(),
    ).toEqual([{ match_id: 'kept' }])
  })

  it('case 25: writes one outbox row, however often a match goes live', async () => {
    const story = new Story().startGame()
    await test.commit({ matches: [story.change(Infinity, true)] })
    const live_at = new Date(story.state.time)
    await test.commit({ matches: [story.play(1).change(Infinity, true)] })
    expect(await rowsOf('alert_outbox', story)).toMatchObject([
      { match_id: story.id, live_at },
    ])
  })

  it('takes names with NUL, repeated ids and more rows than fit one statement', async () => {
    const teams = Array.from({ length: 12_000 }, (_, index) => ({
      ...TEAM,
      id: `t${index}`,
    }))
    await test.commit({
      teams: [...teams, { ...TEAM, id: 't0', name: "a\0'; --" }],
    })
    const stored = await test.ingestStore.loadTeams()
    expect(stored.filter(({ id }) => id.startsWith('t'))).toHaveLength(12_000)
    expect(stored.find(({ id }) => id === 't0')?.name).toBe("a'; --")
  })

  it('forgets a removed placeholder', async () => {
    const story = new Story()
    await test.commit({ matches: [story.change()] })
    await test.commit({ removedMatchIds: [story.id] })
    expect(await test.store.find([story.id])).toEqual(new Map())
    expect(await rowsOf('revisions', story)).toEqual([])
  })

  it('holds a match in memory until it has been over for a while', async () => {
    const [recent, old] = [Date.now() - 60_000, Date.now() - HOUR_MS].map(
      (time) =>
        new Story(time)
          .startGame()
          .endGame('dire')
          .edit({ status: 'finished' }),
    ) as [Story, Story]
    await test.commit({ matches: [recent.change(), old.change()] })
    const onAir = (after: number) =>
      test.context.onAir.series(after).map(({ id }) => id)
    expect(onAir(0)).toContain(recent.id)
    expect(onAir(0)).not.toContain(old.id)
    expect(onAir(Date.now())).not.toContain(recent.id)
    expect((await loaded(old))?.state).toEqual(old.state)
    expect(await loaded(old, Date.now() - 600_000)).toBeUndefined()
  })

  it('lets a second reader reach the same board, by steps or from nothing', async () => {
    const reader = new Store(test.database, undefined)
    const story = new Story().startGame()
    for (const polls of [0, 1, 3, 100, 200]) {
      await test.commit({ matches: [story.play(polls).change()] })
      await reader.catchUp()
      const [mine, theirs] = [test.store, reader].map(({ board }) =>
        board.matches.get(story.id)!,
      )
      expect(theirs!.state).toEqual(story.state)
      const steps = ({ tail }: NonNullable<typeof mine>) =>
        tail.map(({ after, bytes }) => [after, ...bytes])
      expect(steps(theirs!)).toEqual(steps(mine!))
    }
  })

  it('prunes rewind data after 14 days, and keeps the result', async () => {
    const ended = (daysAgo: number) =>
      new Story(Date.now() - daysAgo * DAY_MS)
        .startGame()
        .play(5)
        .edit({ status: 'finished' })
    const old = Array.from({ length: 12 }, () => ended(14.1))
    const kept = [ended(13.9), new Story(Date.now() - 20 * DAY_MS)]
    await test.commit({
      matches: [...old, ...kept].map((story) => story.change()),
    })
    await test.store.prune(Date.now())
    for (const story of old) {
      expect(await rowsOf('revisions', story)).toEqual([])
      expect(await rowsOf('folds', story)).toHaveLength(1)
      expect(
        (await readMatches(test.store.db, [story.id])).get(story.id)?.state,
      ).toEqual(story.state)
    }
    for (const story of kept)
      expect(await rowsOf('revisions', story)).toHaveLength(story.state.seq)
  })

  it('keeps casts through a restart, but for less than 24 hours', async () => {
    const casts = new Map([['m', [CAST]]])
    await test.context.onAir.saveCasts(casts)
    const restarted = new Store(test.database, undefined)
    await test.store.prune(Date.now())
    await restarted.catchUp()
    expect(restarted.board.casts).toEqual(casts)
    await test.store.prune(Date.now() + 23.5 * HOUR_MS)
    await restarted.catchUp()
    expect(restarted.board.casts.size).toBe(0)
  })

  it('refuses every write of a deposed leader', async () => {
    await new Store(test.database, undefined).beginTerm()
    const story = new Story()
    const change = story.change()
    await expect(test.commit({ matches: [change] })).rejects.toThrow(
      'taken over',
    )
    await expect(test.store.saveCasts(new Map())).rejects.toThrow('taken over')
    expect(await rowsOf('revisions', story)).toEqual([])
    await test.store.beginTerm()
    await test.commit({ matches: [change] })
    expect(await rowsOf('revisions', story)).toHaveLength(1)
  })
})
