import { itemOf } from '../catalogue/items'
import {
  BLANK_EVENT,
  type GameDetail,
  type GameEvent,
  type Player,
} from '../model/game'
import { playerKey } from './playerKey'

export const LOG_TYPES = [
  'kill',
  'teamfight',
  'purchase',
  'buyback',
  'building',
  'roshan',
] as const
export type LogType = (typeof LOG_TYPES)[number]

export interface LogEntry extends Omit<GameEvent, 'type'> {
  /** The same in every fold of the game that holds the entry. */
  id: string
  type: LogType
  itemId: number | null
}

const NOTABLE_COST = 2000
const NOTABLE_UPGRADE_COST = 1400

/** Finished items from upgraded boots on, and the dearest parts. An unknown item may well be either. */
function matters(itemId: number): boolean {
  const item = itemOf(itemId)
  if (!item) return true
  return (
    item.cost >= (item.kind === 'upgrade' ? NOTABLE_UPGRADE_COST : NOTABLE_COST)
  )
}

const purchaseEntries = ({
  side,
  slot,
  heroId,
  purchases,
}: Player): LogEntry[] =>
  purchases.flatMap(({ itemId, atSec }, index) =>
    atSec !== null && matters(itemId)
      ? {
          ...BLANK_EVENT,
          id: `${playerKey({ side, slot })}-${index}`,
          type: 'purchase',
          atSec,
          side,
          heroId,
          itemId,
        }
      : [],
  )

/** Newest first. A team fight has the time of its first death, and stands below its kills. */
export function gameLog({
  events,
  players,
}: Pick<GameDetail, 'events' | 'players'>): LogEntry[] {
  const isFight = (entry: LogEntry): number =>
    Number(entry.type === 'teamfight')
  return [
    ...players.flatMap(purchaseEntries),
    ...events.map((event, index) => ({
      ...event,
      id: String(index),
      itemId: null,
    })),
  ]
    .reverse()
    .sort((a, b) => b.atSec - a.atSec || isFight(a) - isFight(b))
}
