// The whole MaterialIcons font would be a fifth of the web app's first load, so only our icons ship.
import { readFile, writeFile } from 'node:fs/promises'
import { createRequire } from 'node:module'
import subsetFont from 'subset-font'
import { ICON_NAMES } from './iconNames'
import { APP_FOLDER, write } from './output'

const VENDOR = '@expo/vector-icons/build/vendor/react-native-vector-icons'
const require = createRequire(import.meta.url)

export async function writeIconFont(): Promise<void> {
  const everyCode: Record<string, number> = require(
    `${VENDOR}/glyphmaps/MaterialIcons.json`,
  )
  const codes = Object.fromEntries(
    ICON_NAMES.map((name) => [name, everyCode[name]!]),
  )
  const font = await readFile(
    require.resolve(`${VENDOR}/Fonts/MaterialIcons.ttf`),
  )
  await writeFile(
    new URL('icons.ttf', APP_FOLDER),
    await subsetFont(font, String.fromCodePoint(...Object.values(codes))),
  )
  await write(
    APP_FOLDER,
    'icons.ts',
    `export const iconCodes = ${JSON.stringify(codes)}\nexport const iconFont: number = require('./icons.ttf')`,
  )
}
