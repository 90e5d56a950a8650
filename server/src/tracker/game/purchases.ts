import { costOf, itemOf, partsOf } from '@lmt/core/catalogue/items'
import { uncombined } from '@lmt/core/game/inventory'
import { NO_ITEM, type Player, type Purchase } from '@lmt/core/model/game'
import sortBy from 'lodash/sortBy'
import type { FramePlayer } from '../../sources/frames'
import { mayBeFromBackpack } from './backpack'

/** These fall to the ground on death, for anyone to take. */
const DROPPED_ON_DEATH = new Set(['gem', 'rapier', 'caster_rapier'])

/** `ids` less one copy for each entry of `others`. */
function without(ids: number[], others: number[]): number[] {
  const left = [...ids]
  for (const id of others)
    if (left.includes(id)) left.splice(left.indexOf(id), 1)
  return left
}

/** Consumables are left out: they stack, so the slots do not show when one is bought. */
function canBeBought(itemId: number): boolean {
  const kind = itemOf(itemId)?.kind
  return itemId !== NO_ITEM && kind !== 'consumable' && kind !== 'found'
}

/** Buying turns gold into an item and leaves net worth as it was. Picking one up raises it. */
function wasPickedUp(itemId: number, netWorthGain: number): boolean {
  const item = itemOf(itemId)
  return (
    item !== undefined &&
    DROPPED_ON_DEATH.has(item.iconKey) &&
    netWorthGain >= item.cost
  )
}

/** Parts that appear just as their whole leaves the slots come from taking it apart. */
function disassembledParts(arrived: number[], departed: number[]): number[] {
  return departed.flatMap((itemId) => {
    const parts = partsOf(itemId).filter((partId) => arrived.includes(partId))
    return parts.length > 1 ? parts : []
  })
}

/**
 * An item is bought when the slots hold more of it than the player is known to own. So one that
 * returns from the backpack is not, and a second Ogre Axe is, once the first has been combined.
 */
export function advancePurchases(
  held: Player | undefined,
  line: FramePlayer,
  atSec: number | null,
): Purchase[] {
  const { items = [], purchases = [], netWorth = line.netWorth } = held ?? {}
  const arrived = without(line.items, items).filter(canBeBought)
  if (arrived.length === 0) return purchases

  const ownedIds = uncombined(purchases).map(({ itemId }) => itemId)
  const unowned = without(line.items, ownedIds)
  const fresh = without(arrived, without(arrived, unowned))
  const departed = without(items, line.items)
  const bought = without(fresh, disassembledParts(fresh, departed))
  const timeOf = (itemId: number): number | null =>
    held && atSec !== null && mayBeFromBackpack(held, departed, itemId, atSec)
      ? null
      : atSec
  // Dearest first, so that a new whole does not use up a part that came with it.
  return purchases.concat(
    sortBy(bought, (itemId) => -costOf(itemId))
      .filter((itemId) => !wasPickedUp(itemId, line.netWorth - netWorth))
      .map((itemId) => ({ itemId, atSec: timeOf(itemId) })),
  )
}
