import { costOf, partsOf } from '@lmt/core/catalogue/items'
import { NO_ITEM, type Player } from '@lmt/core/model/game'
import sumBy from 'lodash/sumBy'

/** By then, nearly all that will ever leave a backpack has done so. */
const SETTLING_MINUTES = 5

const isPartOf = (wholeId: number, itemId: number): boolean =>
  partsOf(wholeId).some(
    (partId) => partId === itemId || isPartOf(partId, itemId),
  )

/**
 * A game joined midway has backpacks that nobody saw being filled. Soon after, an item that
 * takes another's place in six full slots, and was paid for already, may be an old one.
 */
export function mayBeFromBackpack(
  { items, netWorth, gold, netWorthByMinute }: Player,
  departed: number[],
  itemId: number,
  atSec: number,
): boolean {
  const minute = atSec / 60
  const firstMinute = netWorthByMinute[0]?.minute ?? minute
  return (
    firstMinute > 0 &&
    minute < firstMinute + SETTLING_MINUTES &&
    !items.includes(NO_ITEM) &&
    !departed.some((partId) => isPartOf(itemId, partId)) &&
    // Half, since net worth does not count every item at its price.
    netWorth - gold - sumBy(items, costOf) >= costOf(itemId) / 2
  )
}
