import type { AbilityRow, TalentRow } from '../../core/src/catalogue/rows'
import { abilities, ability_ids, hero_abilities } from 'dotaconstants'

interface SourceAbility {
  dname?: string
  behavior?: string | string[]
  is_innate?: boolean
  mc?: unknown
  cd?: unknown
  dmg?: unknown
  attrib?: { value: unknown }[]
}

const sourceAbilities: Record<string, SourceAbility> = abilities
const sourceKits: Record<
  string,
  {
    abilities: (string | string[])[]
    talents: { name: string; level: number }[]
  }
> = hero_abilities

const ULTIMATE_SLOT = 5
const BASIC_LEVELS = 4
const TALENT = 'special_bonus_'
const ATTRIBUTES = 'special_bonus_attributes'

/** These rise with another of the hero's skills, and the source does not say so. */
const LINKED = new Set([
  'jakiro_liquid_ice',
  'monkey_king_primal_spring',
  'morphling_morph_str',
  'nevermore_shadowraze2',
  'nevermore_shadowraze3',
  'troll_warlord_whirling_axes_melee',
])

/** A point can be spent on either of a pair. */
const STANCE_TWINS = {
  kez_falcon_rush: 'kez_echo_slash',
  kez_talon_toss: 'kez_grappling_claw',
  kez_shodo_sai: 'kez_kazurai_katana',
  kez_ravens_veil: 'kez_raptor_dance',
}

/** A key can hold several ids: "3060,1617". */
const idsByKey = new Map(
  Object.entries(ability_ids).map(([ids, key]) => [
    key,
    Number(ids.split(',')[0]),
  ]),
)

export function abilityId(key: string): number {
  const id = idsByKey.get(key)
  if (id === undefined) throw new Error(`dotaconstants has no id for ${key}`)
  return id
}

/** The source gives no maximum level, but it lists a value for each level. */
function levelsOf(key: string): number {
  const {
    mc,
    cd,
    dmg,
    attrib = [],
    behavior,
    is_innate,
  } = sourceAbilities[key] ?? {}
  if (is_innate || LINKED.has(key) || [behavior].flat().includes('Hidden'))
    return 0
  const values = [mc, cd, dmg, ...attrib.map(({ value }) => value)]
  return Math.max(
    ...values.map((value) => (Array.isArray(value) ? value.length : 1)),
  )
}

/** What a hero spends points on. Invoker has no such ultimate. */
export function skillsOf(heroKey: string): {
  basics: string[]
  ultimates: string[]
} {
  const slots =
    sourceKits[heroKey]?.abilities.map((slot) => [slot].flat()[0] ?? '') ?? []
  return {
    basics: slots
      .slice(0, ULTIMATE_SLOT)
      .filter((key) => levelsOf(key) >= BASIC_LEVELS),
    ultimates: slots
      .slice(ULTIMATE_SLOT)
      .filter((key) => levelsOf(key) > 1)
      .slice(0, 1),
  }
}

/** A retired talent keeps its name, with placeholders where its figures were. */
const nameOf = (key: string): string =>
  (sourceAbilities[key]?.dname ?? '')
    .replace(/\S*\{[^}]*\}\S*/g, '')
    .replace(/\s+/g, ' ')
    .trim()

export function abilityRows(): Record<number, AbilityRow> {
  const rows: Record<number, AbilityRow> = {}
  // Retired talents too: stored games outlive a patch.
  for (const [key, id] of idsByKey)
    if (key.startsWith(TALENT) && nameOf(key))
      rows[id] = [nameOf(key), 'talent']
  rows[abilityId(ATTRIBUTES)] = ['Attribute Bonus', 'attributes']
  for (const { basics, ultimates } of Object.keys(sourceKits).map(skillsOf)) {
    for (const key of basics) rows[abilityId(key)] = [nameOf(key), 'basic']
    for (const key of ultimates)
      rows[abilityId(key)] = [nameOf(key), 'ultimate']
  }
  for (const [key, twin] of Object.entries(STANCE_TWINS)) {
    const twinId = abilityId(twin)
    rows[abilityId(key)] = [nameOf(key), rows[twinId]?.[1] ?? 'basic', twinId]
  }
  return rows
}

const TALENT_TIERS = [1, 2, 3, 4]

export const talentRow = (heroKey: string): TalentRow =>
  TALENT_TIERS.map((tier) =>
    (sourceKits[heroKey]?.talents ?? [])
      .filter(({ name, level }) => level === tier && name.startsWith(TALENT))
      .map(({ name }) => abilityId(name)),
  )
