// The whole MaterialIcons font would be a fifth of the web app's first load, so only our icons ship.
import { readFile } from 'node:fs/promises'
import { createRequire } from 'node:module'
import subsetFont from 'subset-font'
import { ICON_NAMES } from './iconNames'
import { writeFont } from './output'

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
  await writeFont(
    'icon',
    codes,
    await subsetFont(font, String.fromCodePoint(...Object.values(codes))),
  )
}
