import { partsOf } from '../catalogue/items'
import { NO_ITEM, type Player, type Purchase } from '../model/game'

/** A part that never showed in a slot may still have been built from parts that did. */
function useUp(owned: Purchase[], itemId: number): void {
  for (const partId of partsOf(itemId)) {
    const index = owned.findIndex((purchase) => purchase.itemId === partId)
    if (index >= 0) owned.splice(index, 1)
    else useUp(owned, partId)
  }
}

/** The purchases that have not gone into a later item, wherever the player keeps them. */
export function uncombined(purchases: Purchase[]): Purchase[] {
  const owned: Purchase[] = []
  for (const purchase of purchases) {
    useUp(owned, purchase.itemId)
    owned.push(purchase)
  }
  return owned
}

/** The six slots with their purchase times. An empty slot is null. */
export function itemSlots({
  items,
  purchases,
}: Pick<Player, 'items' | 'purchases'>): (Purchase | null)[] {
  const owned = uncombined(purchases)
  return items.map((itemId) => {
    if (itemId === NO_ITEM) return null
    const index = owned.findIndex((purchase) => purchase.itemId === itemId)
    return (index >= 0 && owned.splice(index, 1)[0]) || { itemId, atSec: null }
  })
}
