// The plain API's English. The app words the log itself, in the fan's language.
import { heroOf } from '../catalogue/heroes'
import { itemOf } from '../catalogue/items'
import { buildingOf, type BuildingKey } from '../game/buildings'
import type { LogEntry } from '../game/log'

const SIDE_NAMES = { radiant: 'Radiant', dire: 'Dire' }
const LANE_NAMES = { top: 'top', mid: 'middle', bot: 'bottom' }

const heroName = (id: number | null): string =>
  heroOf(id ?? 0)?.name ?? `Hero ${id}`
const itemName = (id: number | null): string =>
  itemOf(id ?? 0)?.name ?? `item ${id}`

function buildingName(key: BuildingKey): string {
  const { side, lane, rank, kind } = buildingOf(key)
  return `${SIDE_NAMES[side]}'s ${LANE_NAMES[lane]} ${rank.replace(/^t/, 'tier ')} ${kind}`
}

export function logText({
  type,
  heroId,
  victimHeroId,
  itemId,
  buildingKey,
  fight,
}: LogEntry): string {
  if (buildingKey) return `${buildingName(buildingKey)} fell`
  if (fight) {
    const gainer = SIDE_NAMES[fight.goldSwing < 0 ? 'dire' : 'radiant']
    const victims = fight.victimHeroIds.map(heroName).join(', ')
    return `Team fight: ${victims} died; ${gainer} gained ${Math.abs(fight.goldSwing)} gold`
  }
  if (type === 'purchase')
    return `${heroName(heroId)} bought ${itemName(itemId)}`
  if (type === 'buyback') return `${heroName(heroId)} bought back`
  if (type === 'roshan')
    return heroId === null
      ? 'Roshan was killed'
      : `Roshan was killed, and ${heroName(heroId)} took the Aegis`
  return heroId === null
    ? `${heroName(victimHeroId)} died`
    : `${heroName(heroId)} killed ${heroName(victimHeroId)}`
}
