import type { HeroRow, TalentRow } from '../../core/src/catalogue/rows'
import { heroes } from 'dotaconstants'
import { abilityId, skillsOf, talentRow } from './abilities'

const RENAMED: Record<string, string> = {
  'Ring Master': 'Ringmaster',
  'Outworld Devourer': 'Outworld Destroyer',
}

export const heroRows = (): Record<number, HeroRow> =>
  Object.fromEntries(
    Object.values(heroes).map(({ id, name: key, localized_name: name }) => {
      const { basics, ultimates } = skillsOf(key)
      const row: HeroRow = [
        RENAMED[name] ?? name,
        key.replace('npc_dota_hero_', ''),
        [...basics, ...ultimates].map(abilityId),
      ]
      return [id, row]
    }),
  )

export const talentRows = (): Record<number, TalentRow> =>
  Object.fromEntries(
    Object.values(heroes).map(({ id, name }) => [id, talentRow(name)]),
  )
