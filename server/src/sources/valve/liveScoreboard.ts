import { BARRACKS, TOWERS } from '@lmt/core/game/buildings'
import { TEAM_SIZE } from '@lmt/core/game/draft'
import { worldToCell } from '@lmt/core/maps/cells'
import { NO_HERO, NO_ITEM, ULTIMATE_STATES } from '@lmt/core/model/game'
import type { Side } from '@lmt/core/model/series'
import uniqBy from 'lodash/uniqBy'
import type { FramePlayer, FrameSide } from '../frames'
import type { ValvePlayer, ValveSide } from './liveGameSchema'

/** Dire's slots start here. */
const SLOTS_A_SIDE = 128

const standingIn = <Name>(names: readonly Name[], mask: number): Name[] =>
  names.filter((_, bit) => mask & (1 << bit))

function readPlayer(
  player: ValvePlayer,
  name: string,
  abilities: ValveSide['abilities'][number],
): FramePlayer {
  const { item0, item1, item2, item3, item4, item5, position_x, position_y } =
    player
  const isOnMap =
    player.hero_id !== NO_HERO && (position_x !== 0 || position_y !== 0)
  const { x, y } = isOnMap
    ? worldToCell(position_x, position_y)
    : { x: null, y: null }
  return {
    accountId: String(player.account_id),
    name,
    slot: player.player_slot % SLOTS_A_SIDE,
    heroId: player.hero_id,
    level: player.level,
    kills: player.kills,
    deaths: player.death,
    assists: player.assists,
    lastHits: player.last_hits,
    denies: player.denies,
    gold: player.gold,
    netWorth: player.net_worth,
    gpm: player.gold_per_min,
    xpm: player.xp_per_min,
    x,
    y,
    respawnSec: Math.ceil(player.respawn_timer),
    ultimate: ULTIMATE_STATES[player.ultimate_state] ?? 'unlearned',
    ultimateCooldownSec: Math.ceil(player.ultimate_cooldown),
    items: [item0, item1, item2, item3, item4, item5].map((id) =>
      Math.max(id, NO_ITEM),
    ),
    abilities: abilities.map((ability) => ({
      abilityId: ability.ability_id,
      level: ability.ability_level,
    })),
  }
}

/** Ability blocks name no player: unless they pair off with the players, or the heroes, they are dropped. */
function abilityOwners({ players, abilities }: ValveSide): ValvePlayer[] {
  const heroes = players.filter((player) => player.hero_id !== NO_HERO)
  return (
    [players, heroes].find(({ length }) => length === abilities.length) ?? []
  )
}

export function readSide(
  side: Side,
  board: ValveSide,
  names: ReadonlyMap<number, string>,
): FrameSide {
  const owners = abilityOwners(board)
  const players = board.players.map((player) =>
    readPlayer(
      player,
      names.get(player.account_id) ?? '',
      board.abilities[owners.indexOf(player)] ?? [],
    ),
  )
  return {
    kills: board.score,
    standing: [
      ...standingIn(TOWERS, board.tower_state),
      ...standingIn(BARRACKS, board.barracks_state),
    ].map((name) => `${side}_${name}` as const),
    picks: board.picks.filter((heroId) => heroId !== NO_HERO),
    bans: board.bans.filter((heroId) => heroId !== NO_HERO),
    players: uniqBy(players, 'slot').filter(({ slot }) => slot < TEAM_SIZE),
  }
}
