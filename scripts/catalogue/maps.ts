import { readdir } from 'node:fs/promises'

const MAPS_FOLDER = new URL('../../core/src/maps/data/', import.meta.url)

/** Lists the map files, since no form of folder import works in Metro, esbuild and Node alike. */
export async function mapsModule(): Promise<string> {
  const files = (await readdir(MAPS_FOLDER)).filter((file) =>
    file.endsWith('.json'),
  )
  return [
    `import type { MapFile } from '../../maps/mapFile'`,
    ...files.map(
      (file, index) =>
        `import map${index} from '../../maps/data/${file}' with { type: 'json' }`,
    ),
    'export const mapFiles: Record<string, MapFile> = {',
    ...files.map(
      (file, index) => `  '${file.replace('.json', '')}': map${index},`,
    ),
    '}',
  ].join('\n')
}
