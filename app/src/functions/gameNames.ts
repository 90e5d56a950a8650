import { abilityOf } from '@lmt/core/catalogue/abilities'
import { heroOf } from '@lmt/core/catalogue/heroes'
import { itemOf } from '@lmt/core/catalogue/items'
import { buildingOf, type BuildingKey } from '@lmt/core/game/buildings'
import { NO_HERO, type Player } from '@lmt/core/model/game'
import type { TFunction } from 'i18next'

export function heroName(t: TFunction, id: number): string {
  if (id === NO_HERO) return t('match.hero.notPicked')
  return heroOf(id)?.name ?? t('match.hero.unknown', { id })
}

export const itemName = (t: TFunction, id: number): string =>
  itemOf(id)?.name ?? t('match.item.unknown', { id })

export const skillName = (t: TFunction, id: number): string =>
  abilityOf(id)?.name ?? t('match.player.unknownSkill', { id })

/** A Steam name can be empty. */
export const playerName = (t: TFunction, { name, heroId }: Player): string =>
  name.trim() || heroName(t, heroId)

export function buildingName(t: TFunction, key: BuildingKey): string {
  const { lane, rank } = buildingOf(key)
  return t(`match.building.${rank}`, { lane: t(`match.building.lane.${lane}`) })
}
