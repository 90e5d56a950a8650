// Writes the bundled catalogue, from npm packages, into git-ignored `generated` folders.
import { patch } from 'dotaconstants'
import { abilityRows } from './abilities'
import { writeGlyphFont } from './glyphFont'
import { writeHeroIcons } from './heroIcons'
import { heroRows, talentRows } from './heroes'
import { writeIconFont } from './iconFont'
import { itemRows } from './items'
import { mapsModule } from './maps'
import { CORE_FOLDER, emptyFolders, tableModule, write } from './output'

await emptyFolders()

const heroes = heroRows()
const items = itemRows()
const abilities = abilityRows()
const patchDates = Object.fromEntries(
  patch.map(({ name, date }) => [name, Date.parse(date)]),
)

await Promise.all([
  write(CORE_FOLDER, 'heroes.ts', tableModule('heroRows', 'HeroRow', heroes)),
  write(
    CORE_FOLDER,
    'talents.ts',
    tableModule('talentRows', 'TalentRow', talentRows()),
  ),
  write(CORE_FOLDER, 'items.ts', tableModule('itemRows', 'ItemRow', items)),
  write(
    CORE_FOLDER,
    'abilities.ts',
    tableModule('abilityRows', 'AbilityRow', abilities),
  ),
  write(
    CORE_FOLDER,
    'patches.ts',
    `export const patchDates: Record<string, number> = ${JSON.stringify(patchDates)}`,
  ),
  write(CORE_FOLDER, 'maps.ts', await mapsModule()),
  writeGlyphFont(Object.values(items)),
  writeHeroIcons(),
  writeIconFont(),
])

const count = (rows: object): number => Object.keys(rows).length
console.log(
  `Catalogue of patch ${patch.at(-1)?.name}: ${count(heroes)} heroes, ${count(items)} items, ${count(abilities)} abilities`,
)
