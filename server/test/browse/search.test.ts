import { DAY_MS } from '@lmt/core/time'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { describeShelf } from './support/describeShelf'
import { league, series, team } from './support/rows'

const daysAgo = (days) => Date.now() - days * DAY_MS
const major = { leagueName: 'The International 2026' }
const crowd = Array.from({ length: 400 }, (_, n) =>
  team(`Team Pro ${n}`, { tag: 'PRO' }),
)
const named = [
  team('Na`Vi'),
  team('Team Liquid', { tag: 'Liquid' }),
  team('Virtus.pro', { tag: 'VP' }),
  team('Leviatán'),
  team('龙虎双鞭'),
  team('Team Spirit', { tag: 'TSpirit' }),
  team('Spirit'),
  team('Spirit Academy'),
  team('Spirited Away'),
  team('Dispirited'),
  team('OG'),
  team('Dogs'),
  team('^_^'),
  team('100% Tilt'),
]
const contents = {
  teams: [...crowd, ...named],
  leagues: [
    league('Harbor Cup', { tier: 'amateur' }),
    league('International Pub Night', { tier: 'amateur' }),
    league('The International 2025', {
      tier: 'premium',
      startsAt: daysAgo(400),
    }),
    league('The International 2026', { tier: 'premium' }),
    league('ESL One Birmingham'),
  ],
  matches: [
    series('Team Spirit', 'Team Liquid', {
      ...major,
      scheduledAt: daysAgo(300),
    }),
    series('Team Liquid', 'Team Spirit', { ...major, scheduledAt: daysAgo(3) }),
    series('Spirit Academy', 'Team Liquid', { scheduledAt: daysAgo(1) }),
    series('Team Spirit', 'Virtus.pro', { ...major, scheduledAt: daysAgo(9) }),
    series('Na`Vi', 'OG'),
    series('Spirit', 'Dogs'),
    series('OG', 'Team Spirit', { ...major, status: 'cancelled' }),
    ...crowd
      .slice(0, 40)
      .map(({ name }) => series(name, 'Dogs', { status: 'scheduled' })),
  ],
}

describeShelf('search', contents, (shelf) => {
  const find = (q) => shelf.json('/search', { q })
  const names = async (q, group = 'teams') =>
    (await find(q))[group].map(({ name }) => name)
  const pairs = async (q) =>
    (await find(q)).matches.map(
      ({ teamA, teamB }) => `${teamA.name} v ${teamB.name}`,
    )

  test.each([
    ['navi', 'Na`Vi'],
    ["NA'VI", 'Na`Vi'],
    [' liquid ', 'Team Liquid'],
    ['virtus pro', 'Virtus.pro'],
    ['leviatan', 'Leviatán'],
    ['龙虎', '龙虎双鞭'],
    ['vp', 'Virtus.pro'],
    ['ｌｉｑｕｉｄ\u00a0team\r\n', 'Team Liquid'],
    ['\ufeffliq\0', 'Team Liquid'],
    ['^_', '^_^'],
    ['% tilt', '100% Tilt'],
  ])('case 28: %j finds %s', async (q, name) => {
    expect(await names(q)).toEqual([name])
  })

  test.each(['%%', '__', '\\\\', 'zzz', 'o', ' o ', ''])(
    'case 28: %j finds nothing',
    async (q) => {
      expect(await find(q)).toEqual({ teams: [], leagues: [], matches: [] })
    },
  )

  test('the best fit comes first, and of namesakes the one at the higher tier', async () => {
    expect(await names('spirit')).toEqual([
      'Team Spirit',
      'Spirit',
      'Spirit Academy',
      'Spirited Away',
      'Dispirited',
    ])
    expect(await names('og')).toEqual(['OG', 'Dogs'])
  })

  test('leagues come by tier and then newest first, whatever words lie between', async () => {
    expect(await names('international', 'leagues')).toEqual([
      'The International 2026',
      'The International 2025',
      'International Pub Night',
    ])
    expect(await names('esl birmingham', 'leagues')).toEqual([
      'ESL One Birmingham',
    ])
  })

  test.each([
    'spirit liquid',
    'Liquid vs. Spirit',
    'spirit x liquid',
    'spirit-liquid',
    'spir liq',
  ])('%j finds the past matches of two teams', async (q) => {
    expect((await pairs(q)).toSorted()).toEqual([
      'Spirit Academy v Team Liquid',
      'Team Liquid v Team Spirit',
      'Team Spirit v Team Liquid',
    ])
  })

  test('the matches of the best-fitting teams come first, newest first', async () => {
    const theirs = ['Team Liquid v Team Spirit', 'Team Spirit v Team Liquid']
    expect(await pairs('spirit liquid')).toEqual([
      ...theirs,
      'Spirit Academy v Team Liquid',
    ])
    expect(await pairs('Team Spirit vs Team Liquid')).toEqual(theirs)
    expect(await pairs('na vi og')).toEqual(['Na`Vi v OG'])
  })

  test('a rival is found though hundreds of names share its last word', async () => {
    expect(await pairs('spirit virtus pro')).toEqual([
      'Team Spirit v Virtus.pro',
    ])
  })

  test('a long schedule does not crowd out the results', async () => {
    expect(await pairs('harbor')).toContain('Na`Vi v OG')
  })

  test('a search that is missing or too long is refused, with the cause', async () => {
    const [missing, long] = [
      await shelf.get('/search'),
      await shelf.get('/search', { q: 'a'.repeat(101) }),
    ]
    expect([missing.statusCode, long.statusCode]).toEqual([400, 400])
    expect(missing.json().message).toMatch(/^q: is needed/)
    expect(long.json().message).toBe('q: must be at most 100 characters')
    expect(await names('😀'.repeat(100))).toEqual([])
  })

  test('any text is answered, and any part of a name finds it', async () => {
    const anyText = fc.string({ unit: 'binary', maxLength: 100 })
    const name = fc.constantFrom('Leviatán', 'Dispirited', '龙虎双鞭')
    await fc.assert(
      fc.asyncProperty(anyText, name, fc.nat(), async (text, wanted, at) => {
        await find(text)
        const start = at % (wanted.length - 2)
        expect(
          await names(wanted.slice(start, start + 3).toUpperCase()),
        ).toContain(wanted)
      }),
      { numRuns: 30 },
    )
  })
})
