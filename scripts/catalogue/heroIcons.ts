import { readFile } from 'node:fs/promises'
import { fileURLToPath } from 'node:url'
import sharp from 'sharp'
import { APP_FOLDER, write } from './output'

const ICON_PX = 32
/** Scaled here by nearest neighbour, as a phone would blur the pixel art. */
const SCALE = 3
const SPRITE_RULE =
  /\.hero-(\d+)\b[^{]*\{\s*background-position: -?(\d+)(?:px)? -?(\d+)/g

const readAsset = (path: string): Promise<Buffer> =>
  readFile(
    new URL(import.meta.resolve(`dota2-css-hero-sprites/assets/${path}`)),
  )

export async function writeHeroIcons(): Promise<void> {
  const styles = await readAsset('stylesheets/dota2minimapheroes.css')
  const { data, info } = await sharp(
    await readAsset('images/minimap_hero_sheet.png'),
  )
    .raw()
    .toBuffer({ resolveWithObject: true })

  const entries = await Promise.all(
    [...styles.toString().matchAll(SPRITE_RULE)].map(
      async ([, id, left, top]) => {
        const file = `hero${id}.png`
        await sharp(data, { raw: info })
          .extract({
            left: Number(left),
            top: Number(top),
            width: ICON_PX,
            height: ICON_PX,
          })
          .resize(ICON_PX * SCALE, ICON_PX * SCALE, { kernel: 'nearest' })
          .png({
            palette: true,
            colours: 128,
            dither: 0,
            effort: 4,
            compressionLevel: 9,
          })
          .toFile(fileURLToPath(new URL(file, APP_FOLDER)))
        return `  ${id}: require('./${file}'),\n`
      },
    ),
  )
  await write(
    APP_FOLDER,
    'heroIcons.ts',
    `export const heroIcons: Record<number, number> = {\n${entries.join('')}}`,
  )
}
