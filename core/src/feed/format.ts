// The stored and transmitted format of a match. Released bytes must stay readable:
// add fields and options only at the end, and raise FORMAT_VERSION when you do.
import { list } from '../codec/lists'
import { optional, record } from '../codec/records'
import {
  counter,
  flag,
  identifier,
  oneOf,
  orNull,
  text,
} from '../codec/scalars'
import { BUILDING_KEYS } from '../game/buildings'
import {
  EVENT_TYPES,
  KDA_KINDS,
  ULTIMATE_STATES,
  type DraftStep,
  type Fight,
  type GameDetail,
  type GameEvent,
  type GraphPoint,
  type KdaMark,
  type Player,
  type Purchase,
  type SkillPoint,
} from '../model/game'
import type { MatchState } from '../model/match'
import {
  BEST_OFS,
  GAME_STATUSES,
  MATCH_STATUSES,
  SIDES,
  TIERS,
  type GameHeader,
  type League,
  type Series,
  type Team,
} from '../model/series'

export const FORMAT_VERSION = 1

const side = oneOf(SIDES)
const sideOrNull = oneOf([null, ...SIDES])
const counterOrNull = orNull(counter)

const team = record<Team>({
  id: text,
  name: text,
  tag: text,
  logoUrl: optional(text),
  region: text,
})

export const leagueShape = record<League>({
  id: text,
  name: text,
  tier: oneOf(TIERS),
  isFeatured: flag,
  startDate: text,
  endDate: text,
})

const gameHeader = record<GameHeader>({
  updatedAt: counter,
  clockSec: counter,
  netWorthLead: counter,
  spectators: counter,
  killsRadiant: counter,
  killsDire: counter,
  stillDeliveries: counter,
  id: text,
  number: counter,
  status: oneOf(GAME_STATUSES),
  radiantTeamId: text,
  winner: sideOrNull,
  startedAt: counterOrNull,
  endedAt: counterOrNull,
})

export const seriesShape = record<Series>({
  games: list(gameHeader),
  status: oneOf(MATCH_STATUSES),
  scoreA: counter,
  scoreB: counter,
  scheduledAt: counter,
  id: text,
  league: leagueShape,
  teamA: optional(team),
  teamB: optional(team),
  stage: text,
  stageHasTable: flag,
  bestOf: oneOf(BEST_OFS),
})

const player = record<Player>({
  x: counterOrNull,
  y: counterOrNull,
  gold: counter,
  netWorth: counter,
  gpm: counter,
  xpm: counter,
  lastHits: counter,
  ultimateCooldownSec: counter,
  respawnSec: counter,
  netWorthByMinute: list(record({ minute: counter, netWorth: counter })),
  ultimate: oneOf(ULTIMATE_STATES),
  items: list(identifier),
  purchases: list(
    record<Purchase>({ itemId: identifier, atSec: counterOrNull }),
  ),
  denies: counter,
  level: counter,
  skills: list(
    record<SkillPoint>({ abilityId: identifier, level: counterOrNull }),
  ),
  kdaMarks: list(record<KdaMark>({ kind: oneOf(KDA_KINDS), atSec: counter })),
  kills: counter,
  deaths: counter,
  assists: counter,
  boughtBackAtSec: counterOrNull,
  heroId: identifier,
  accountId: text,
  name: text,
  side,
  slot: counter,
})

const gameEvent = record<GameEvent>({
  type: oneOf(EVENT_TYPES),
  atSec: counter,
  side: sideOrNull,
  heroId: orNull(identifier),
  victimHeroId: orNull(identifier),
  buildingKey: oneOf([null, ...BUILDING_KEYS]),
  fight: optional(
    record<Fight>({
      endSec: counter,
      victimHeroIds: list(identifier),
      goldSwing: counter,
    }),
  ),
  earliestSec: counterOrNull,
})

export const gameShape = record<GameDetail>({
  players: list(player),
  roshanSec: counter,
  events: list(gameEvent),
  leadBeforeDeaths: counter,
  graph: list(
    record<GraphPoint>({
      minute: counter,
      netWorthDiff: counter,
      xpDiff: counter,
    }),
  ),
  fallenBuildings: list(oneOf(BUILDING_KEYS)),
  draft: list(
    record<DraftStep>({
      heroId: identifier,
      side,
      isPick: flag,
      order: counterOrNull,
    }),
  ),
  draftStepsSeen: counter,
  firstToDraft: sideOrNull,
  id: text,
  mapVersion: text,
})

export const matchShape = record<MatchState>({
  seq: counter,
  time: counter,
  series: seriesShape,
  game: optional(gameShape),
})
