import { DAY_MS } from '@lmt/core/time'
import { expect, test } from 'vitest'
import { describeShelf } from './support/describeShelf'
import { idOf, league, series, team } from './support/rows'

const JUNE_12 = Date.parse('2026-06-12T02:00Z')
const event = { leagueName: 'Worlds', stage: 'Swiss', stageHasTable: true }
const inDays = (days) => Date.now() + days * DAY_MS

// Five matches start at each moment, so pages end in the middle of a tie.
const many = (count, status, firstAt) =>
  Array.from({ length: count }, (_, n) =>
    series('Cats', 'Dogs', {
      status,
      scheduledAt: firstAt + Math.floor(n / 5) * 60_000,
    }),
  )
const results = many(70, 'finished', Date.parse('2026-05-01'))
const fixtures = many(58, 'scheduled', inDays(9))
const june = series('Cats', 'Dogs', { scheduledAt: JUNE_12 })
const ants = {
  older: series('Ants', 'Bees', { ...event, scheduledAt: inDays(-2) }),
  newer: series('Bees', 'Ants', { ...event, scoreA: 1, scoreB: 1, bestOf: 2 }),
  live: series('Ants', 'Cats', {
    ...event,
    status: 'live',
    scheduledAt: inDays(0),
  }),
  next: series('Ants', null, {
    ...event,
    status: 'scheduled',
    scheduledAt: inDays(1),
  }),
  later: series('Bees', 'Ants', {
    ...event,
    status: 'scheduled',
    scheduledAt: inDays(2),
  }),
  cancelled: series('Ants', 'Dogs', { ...event, status: 'cancelled' }),
}
const contents = {
  teams: ['Ants', 'Bees', 'Cats', 'Dogs', 'Idle'].map((name) => team(name)),
  leagues: [league('Harbor Cup'), league('Worlds', { isChampionship: true })],
  matches: [...results, ...fixtures, june, ...Object.values(ants)],
}
const ids = (matches) => matches.map(({ id }) => id)
const times = (matches) => matches.map(({ scheduledAt }) => scheduledAt)

describeShelf('lists', contents, (shelf) => {
  async function allPages(query) {
    const pages = [await shelf.json('/matches', query)]
    while (pages.at(-1).next)
      pages.push(
        await shelf.json('/matches', { ...query, cursor: pages.at(-1).next }),
      )
    return pages.map((page) => page.matches)
  }

  test('results are paged newest first, each once', async () => {
    const pages = await allPages({ status: 'finished', to: '2026-05-31' })
    expect(pages.map((page) => page.length)).toEqual([30, 30, 10])
    expect(ids(pages.flat()).toSorted()).toEqual(ids(results).toSorted())
    expect(times(pages.flat())).toEqual(
      times(pages.flat()).toSorted().toReversed(),
    )
  })

  test('scheduled matches come soonest first, and a full last page has no next', async () => {
    const pages = await allPages({ status: ' Scheduled ' })
    expect(pages.map((page) => page.length)).toEqual([30, 30])
    expect(new Set(ids(pages.flat())).size).toBe(60)
    expect(times(pages.flat())).toEqual(times(pages.flat()).toSorted())
  })

  test.each([
    { status: '', from: '', to: '', cursor: '' },
    { from: '0000-01-01', to: '9999-12-31T23:00-05:00' },
  ])('%j filters out nothing', async (query) => {
    const pages = await allPages(query)
    expect(pages.flat()).toHaveLength(contents.matches.length)
  })

  test.each([
    '2026-06-12',
    '2026/6/12',
    '2026-06-12T02:00:00.000Z',
    '2026-06-12%2002:00',
    '2026-06-11T22:00-04:00',
    '2026-06-12T04:00:00+02:00',
    '2026-06-12t07:30%2B0530',
    JUNE_12,
    JUNE_12 / 1000,
  ])(
    'the range from %s to the same holds the match at that time',
    async (written) => {
      const { matches } = await shelf.json(
        `/matches?from=${written}&to=${written}`,
      )
      expect(ids(matches)).toEqual([june.id])
    },
  )

  test('case 27: a match at 02:00 UTC on 12 June is in one local day of each zone', async () => {
    const count = async (day, zone) => {
      const range = {
        from: `2026-06-${day}T00:00${zone}`,
        to: `2026-06-${day}T23:59:59${zone}`,
      }
      return (await shelf.json('/matches', range)).matches.length
    }
    expect([await count(11, '-04:00'), await count(12, '-04:00')]).toEqual([
      1, 0,
    ])
    expect([await count(11, '+02:00'), await count(12, '+02:00')]).toEqual([
      0, 1,
    ])
  })

  test.each([
    ['/matches?status=over', 400, /^status: .*"finished"/],
    ['/matches?from=yesterday', 400, /^from: must be a date/],
    ['/matches?to=2026-02-30', 400, /^to: must be a date/],
    ['/matches?to=12/06/2026', 400, /^to: must be a date/],
    ['/matches?from=2026-06-13&to=2026-06-12', 400, /^from: must not be later/],
    ['/matches?cursor=1.%00', 400, /^cursor: must be/],
    ['/teams/%00', 400, /^id: must be an id/],
    ['/teams/999999', 404, /no team 999999/],
    ['/leagues/999999', 404, /no league 999999/],
  ])('%s is a %i that names the cause', async (url, status, cause) => {
    const reply = await shelf.get(url)
    expect(reply.statusCode).toBe(status)
    expect(reply.json().message).toMatch(cause)
  })

  test('team and league pages list live, upcoming and recent matches, nearest first', async () => {
    const expected = ids([
      ants.live,
      ants.next,
      ants.later,
      ants.newer,
      ants.older,
    ])
    const ofTeam = await shelf.json(`/teams/${idOf('Ants')}`)
    const ofLeague = await shelf.json(`/leagues/${idOf('Worlds')}`)
    expect(ofTeam.team.name).toBe('Ants')
    expect(ofLeague.league).toMatchObject({ name: 'Worlds', isFeatured: true })
    expect([ids(ofTeam.matches), ids(ofLeague.matches)]).toEqual([
      expected,
      expected,
    ])
    expect((await shelf.json(`/teams/${idOf('Idle')}`)).matches).toEqual([])
    expect((await shelf.json(`/teams/${idOf('Dogs')}`)).matches).toHaveLength(
      30 + 50,
    )
  })

  test('the featured event has its table and its matches, oldest first', async () => {
    const { groups, matches } = (await shelf.json('/events/featured')).event
    expect(groups).toMatchObject([
      {
        name: 'Swiss',
        standings: [
          { team: { name: 'Ants' }, wins: 1, losses: 0, draws: 1 },
          { team: { name: 'Bees' }, wins: 0, losses: 1, draws: 1 },
          { team: { name: 'Cats' }, wins: 0, losses: 0, draws: 0 },
        ],
      },
    ])
    expect(ids(matches)).toEqual(
      ids([ants.older, ants.newer, ants.live, ants.next, ants.later]),
    )
  })

  test('a shared cache may keep a list, and revalidate it', async () => {
    const { headers } = await shelf.get('/matches')
    expect(headers['cache-control']).toContain('s-maxage')
    expect(headers.etag).toBeDefined()
  })
})
