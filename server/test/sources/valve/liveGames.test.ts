import { gameViewSchema } from '@lmt/core/api/game'
import { BUILDING_KEYS } from '@lmt/core/game/buildings'
import { gameView } from '@lmt/core/views/game'
import fc from 'fast-check'
import set from 'lodash/set'
import { expect, test } from 'vitest'
import { parseLiveGames } from '../../../src/sources/valve/liveGames'
import { replyOf, track } from '../../support/replay'

const player = (slot: number, heroId: number) => ({
  player_slot: slot,
  account_id: heroId,
  hero_id: heroId,
  kills: 1,
  death: 2,
  assists: 3,
  last_hits: 40,
  denies: 5,
  gold: 600,
  level: 7,
  gold_per_min: 400,
  xp_per_min: 450,
  ultimate_state: 1,
  ultimate_cooldown: 30,
  item0: 1,
  item1: -1,
  item2: -1,
  item3: -1,
  item4: -1,
  item5: 44,
  respawn_timer: 0,
  position_x: -4736,
  position_y: 4736,
  net_worth: 4000,
})
const side = (slot: number, heroId: number) => ({
  score: 4,
  tower_state: 2047,
  barracks_state: 63,
  bans: [{ hero_id: 50 + heroId }],
  players: [player(slot, heroId), player(slot + 1, heroId + 1)],
  abilities_1: [{ ability_id: 5003, ability_level: 1 }],
  abilities_2: [{ ability_id: 5007, ability_level: 2 }],
})
const game = (id: number, duration = 600.5) => ({
  match_id: id,
  league_id: 9,
  league_node_id: 0,
  series_type: 3,
  radiant_series_wins: 1,
  dire_series_wins: 0,
  spectators: 12,
  players: [{ account_id: 1, name: ' a "abilities": \u0000b\ud800 ', team: 0 }],
  radiant_team: { team_id: 11, team_name: 'North ' },
  dire_team: { team_id: 22, team_name: '南' },
  scoreboard: {
    duration,
    roshan_respawn_timer: 0,
    radiant: side(0, 1),
    dire: side(128, 6),
  },
})
const textOf = (...games: unknown[]) =>
  replyOf(
    games.map((entry) =>
      JSON.stringify(entry).replace(/"abilities_\d"/g, '"abilities"'),
    ),
  )

test('a game is read with each copy of the repeated abilities key', () => {
  const [frame] = parseLiveGames(`\uFEFF${textOf(game(1))}`).frames
  expect(frame).toMatchObject({
    id: '1',
    nodeId: null,
    bestOf: 2,
    radiant: { id: '11', name: 'North', seriesWins: 1 },
  })
  expect(frame?.scoreboard?.radiant.players).toMatchObject([
    {
      name: 'a "abilities": b',
      deaths: 2,
      x: 128,
      y: 128,
      ultimate: 'cooldown',
      items: [1, 0, 0, 0, 0, 44],
      abilities: [{ abilityId: 5003, level: 1 }],
    },
    { name: '', abilities: [{ abilityId: 5007, level: 2 }] },
  ])
  expect(frame?.scoreboard?.dire.players.map(({ slot }) => slot)).toEqual([
    0, 1,
  ])
})

test('case 10: a bad game leaves the others unaffected', () => {
  const reply = textOf(
    { ...game(1), dire_team: undefined },
    set(game(2), 'dire_team.team_id', 11),
    set(game(3), 'dire_team.team_name', ' '),
    set(game(4), 'scoreboard.radiant.players[0].kills', 'many'),
    null,
    game(5),
    game(5),
  )
  expect(parseLiveGames(reply)).toEqual({
    frames: parseLiveGames(textOf(game(5))).frames,
    unreadableIds: ['4'],
  })
})

test('a game without positions or ultimates is still read', () => {
  const reply = textOf(game(1)).replace(/"(position|ultimate)_/g, '"other_')
  const [frame] = parseLiveGames(reply).frames
  expect(frame?.scoreboard?.radiant.players[0]).toMatchObject({
    x: null,
    ultimate: 'unlearned',
  })
})

test('case 13: each mask bit fells exactly its building', () => {
  const names =
    'top_t1 top_t2 top_t3 mid_t1 mid_t2 mid_t3 bot_t1 bot_t2 bot_t3 top_t4 bot_t4 top_melee top_ranged mid_melee mid_ranged bot_melee bot_ranged'.split(
      ' ',
    )
  const fallen = ['radiant', 'dire'].flatMap((owner) =>
    names.map((name, bit) => {
      const masks =
        bit < 11
          ? { tower_state: 2047 - 2 ** bit }
          : { barracks_state: 63 - 2 ** (bit - 11) }
      const later = game(1, 605)
      Object.assign(later.scoreboard[owner as 'dire'], masks)
      const { detail } = track(
        [game(1), later].flatMap(
          (entry) => parseLiveGames(textOf(entry)).frames,
        ),
      )
      expect(detail.fallenBuildings).toEqual([`${owner}_${name}`])
      return detail.events.map(({ buildingKey }) => buildingKey)
    }),
  )
  expect(fallen).toEqual(BUILDING_KEYS.map((key) => [key]))
})

test.each([
  '',
  'null',
  '<html>',
  '{"success":false}',
  '{"result":{}}',
  '{"result":{"games":7,"status":200}}',
  '{"result":{"games":[],"status":2}}',
  textOf(game(1)).slice(0, 400),
])('a junk reply is refused: %#', (text) =>
  expect(() => parseLiveGames(text)).toThrow('list of games'),
)

test('a reply with no games is good', () => {
  expect(parseLiveGames('{"result":{"status":200}}')).toEqual({
    frames: [],
    unreadableIds: [],
  })
})

const pathsIn = (value: unknown, path: string[] = []): string[][] =>
  typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([key, child]) => [
        [...path, key],
        ...pathsIn(child, [...path, key]),
      ])
    : []

test('fuzz: whatever is read from a damaged game can be tracked, stored and served', () => {
  const junk = fc.oneof(
    fc.integer({ min: -3, max: 3000 }),
    fc.maxSafeInteger(),
    fc.double(),
    fc.jsonValue({ maxDepth: 1 }),
    fc.constant(undefined),
  )
  const damage = fc.array(
    fc.tuple(
      fc.constantFrom(
        ...pathsIn(game(1)).filter(([key]) => key !== 'match_id'),
      ),
      junk,
    ),
    { maxLength: 2 },
  )
  fc.assert(
    fc.property(fc.array(damage, { minLength: 1, maxLength: 5 }), (damages) => {
      const frames = [[], ...damages].flatMap((edits, poll) => {
        const damaged = edits.reduce(
          (entry, [path, value]) => set(entry, path, structuredClone(value)),
          game(1, 595 + 5 * poll),
        )
        const read = parseLiveGames(textOf(damaged, game(2))).frames
        expect(read.pop()?.id).toBe('2')
        return read
      })
      const { header, detail } = track(frames)
      gameViewSchema.parse(gameView({ id: 'match' }, header, detail))
    }),
    { numRuns: 600 },
  )
})
