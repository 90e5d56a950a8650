import type { GameView } from '../api/game'
import { gameShape } from '../feed/format'
import { BUILDING_KEYS, buildingOf } from '../game/buildings'
import { hasBuyback } from '../game/buyback'
import { graphWithNow } from '../game/economy'
import { itemSlots } from '../game/inventory'
import { gameLog, type LogEntry } from '../game/log'
import {
  MAP_CELLS,
  NO_HERO,
  type GameDetail,
  type Player,
  type Purchase,
} from '../model/game'
import type { GameHeader, Series } from '../model/series'
import { logText } from './logText'
import { gameHeaderView } from './match'

type PlayerLine = GameView['players'][number]

const itemView = ({
  itemId,
  atSec,
}: Purchase): PlayerLine['purchases'][number] => ({
  itemId,
  boughtAtSec: atSec,
})

function playerLine(player: Player, { id, clockSec }: GameHeader): PlayerLine {
  const { x, y, boughtBackAtSec, netWorthByMinute, kdaMarks, ...figures } =
    player
  return {
    gameId: id,
    ...figures,
    hasBuyback: player.heroId !== NO_HERO && hasBuyback(player, clockSec),
    items: itemSlots(player).map((slot) => slot && itemView(slot)),
    purchases: player.purchases.map(itemView),
    skillOrder: player.skills.flatMap(({ abilityId, level }) =>
      level === null ? [] : abilityId,
    ),
    kdaTimeline: kdaMarks,
  }
}

const logEvent = (
  entry: LogEntry,
  gameId: string,
): GameView['log'][number] => ({
  id: `${gameId}-${entry.id}`,
  gameId,
  atSec: entry.atSec,
  earliestSec: entry.earliestSec,
  type: entry.type,
  text: logText(entry),
  side: entry.side,
  heroId: entry.heroId ?? undefined,
  victimHeroId: entry.victimHeroId ?? undefined,
  itemId: entry.itemId ?? undefined,
  buildingKey: entry.buildingKey ?? undefined,
  fight: entry.fight ?? undefined,
})

/** `detail` is null for a game of which only the result is known. */
export function gameView(
  series: Pick<Series, 'id'>,
  header: GameHeader,
  detail: GameDetail | null,
): GameView {
  const game = detail ?? gameShape.empty
  const { id: gameId, clockSec } = header
  const draftEntries = (arePicks: boolean): GameView['picks'] =>
    game.draft
      .filter(({ isPick }) => isPick === arePicks)
      .map(({ heroId, side, order }) => ({ heroId, side, order }))
  return {
    ...gameHeaderView(series.id, header),
    mapVersion: detail?.mapVersion ?? null,
    roshanRespawnSec: game.roshanSec,
    picks: draftEntries(true),
    bans: draftEntries(false),
    players: game.players.map((player) => playerLine(player, header)),
    buildings: (detail ? BUILDING_KEYS : []).map((key) => ({
      gameId,
      key,
      kind: buildingOf(key).kind,
      alive: !game.fallenBuildings.includes(key),
    })),
    positions: game.players.flatMap(({ heroId, x, y }) =>
      heroId === NO_HERO || x === null || y === null
        ? []
        : {
            gameId,
            heroId,
            x: x / MAP_CELLS,
            y: y / MAP_CELLS,
            atSec: clockSec,
          },
    ),
    log: gameLog(game).map((entry) => logEvent(entry, gameId)),
    graph: graphWithNow(game, clockSec).map((point) => ({ gameId, ...point })),
  }
}
