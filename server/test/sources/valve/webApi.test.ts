import { expect, test } from 'vitest'
import { parseLeagues } from '../../../src/sources/valve/leagues'
import { parseResult } from '../../../src/sources/valve/results'
import { parseSchedules } from '../../../src/sources/valve/schedules'
import { parseSeriesLinks } from '../../../src/sources/valve/seriesLinks'
import { parseProNames, parseTeam } from '../../../src/sources/valve/teams'
import {
  info,
  leagueWith,
  links,
  playedNode,
  pros,
  result,
  team,
} from './replies'

const text = JSON.stringify
const scheduleOf = (nodes: unknown[]) =>
  parseSchedules(text({ leagues: [leagueWith(nodes)] }))[0]!

test("a nested group's nodes are read with its stage, and only decided games are listed", () => {
  const { league, teams, nodes } = scheduleOf([
    playedNode,
    { node_id: 2, team_id_1: 0, scheduled_time: 0 },
  ])
  expect(league).toMatchObject({
    id: '7',
    name: 'Harbor League',
    tier: 'premium',
    isChampionship: true,
  })
  expect(teams).toEqual([
    {
      id: '11',
      name: 'Copper Foxes',
      tag: 'FOX',
      region: '',
      logoSource: team.url_logo,
    },
  ])
  expect(nodes).toMatchObject([
    {
      stage: 'Group Stage',
      stageHasTable: true,
      bestOf: 2,
      seriesId: '900',
      scheduledAt: 1_786_590_000_000,
      wins: [0, 1],
      games: [{ id: '8001', winnerTeamId: '22', durationSec: 2446 }],
    },
    { bestOf: 3, teamIds: [null, null], scheduledAt: null, hasStarted: false },
  ])
})

test('a bad node or league costs only itself', () => {
  const bad = [
    { ...playedNode, node_id: 2, team_1_wins: 'two' },
    { ...playedNode, node_id: 3, team_id_2: 11 },
    null,
  ]
  const { nodes, unreadableNodeIds } = scheduleOf([...bad, playedNode])
  expect([nodes.length, unreadableNodeIds]).toEqual([1, ['2', '3']])
  const leagues = [{ info: { league_id: 0, name: '' } }, 4, leagueWith([])]
  expect(parseSchedules(text({ leagues }))).toHaveLength(1)
})

test('groups nested without end are cut off', () => {
  const groups = '[{"node_groups":'.repeat(2000) + '[]' + '}]'.repeat(2000)
  expect(
    parseSchedules(
      `{"leagues":[{"info":${text(info)},"node_groups":${groups}}]}`,
    )[0]?.nodes,
  ).toEqual([])
})

test('tiers are named, and names are bounded', () => {
  const infos = [0, 1, 2, 3].map((tier) => ({
    ...info,
    tier,
    name: '龙'.repeat(500),
  }))
  const leagues = parseLeagues(text({ infos }))
  expect(leagues.map(({ tier }) => tier)).toEqual([
    'amateur',
    'amateur',
    'professional',
    'premium',
  ])
  expect(leagues[0]?.name).toBe('龙'.repeat(120))
})

test('a result is a winner, a game that was not scored, or not in yet', () => {
  const read = (fields: object) =>
    parseResult(text({ ...result, ...fields }), '8001')
  expect(read({})).toEqual({
    winner: 'dire',
    radiantTeamId: '11',
    durationSec: 2446,
    kills: { radiant: 22, dire: 36 },
  })
  expect([
    read({ match_outcome: 2 })?.winner,
    read({ match_outcome: 64 })?.winner,
  ]).toEqual(['radiant', null])
  expect([
    read({ match_id: '0', match_outcome: 0 }),
    read({ match_id: '8002' }),
    parseResult('null', '8001'),
  ]).toEqual([null, null, null])
})

test('teams, links and pro names are read', () => {
  expect(parseTeam(text(team), '11')).toMatchObject({
    tag: 'FOX',
    region: 'WEU',
    logoSource: team.url_logo,
  })
  expect(
    parseTeam(text({ ...team, url_logo: 'file:///etc/logo' }), '11')
      ?.logoSource,
  ).toBe('')
  expect([
    parseTeam(text({ team_id: 0, name: '' }), '11'),
    parseTeam('{"success":false}', '11'),
  ]).toEqual([null, null])
  expect(parseSeriesLinks(text(links))).toEqual([
    { gameId: '8001', nodeId: '1', seriesId: null },
  ])
  expect([...parseProNames(text(pros))]).toEqual([['5', 'Ember']])
})

test.each([
  'null',
  '',
  '<html></html>',
  '{"success":false}',
  '{"infos":[{"league_id":0,"name":""}]}',
])('%j is refused', (junk) => {
  for (const parse of [
    parseLeagues,
    parseSchedules,
    parseSeriesLinks,
    parseProNames,
  ])
    expect(() => parse(junk)).toThrow(
      /^Get\w+ gave a reply that cannot be read$/,
    )
})
