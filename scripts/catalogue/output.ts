import { mkdir, rm, writeFile } from 'node:fs/promises'

export const CORE_FOLDER = new URL(
  '../../core/src/catalogue/generated/',
  import.meta.url,
)
export const APP_FOLDER = new URL('../../app/src/generated/', import.meta.url)

export async function emptyFolders(): Promise<void> {
  for (const folder of [CORE_FOLDER, APP_FOLDER]) {
    await rm(folder, { recursive: true, force: true })
    await mkdir(folder, { recursive: true })
  }
}

export const write = (
  folder: URL,
  name: string,
  source: string,
): Promise<void> =>
  writeFile(
    new URL(name, folder),
    `// Written by scripts/catalogue. Do not edit.\n${source}\n`,
  )

export const tableModule = (
  name: string,
  rowType: string,
  rows: object,
): string =>
  `import type { ${rowType} } from '../rows'
export const ${name}: Record<number, ${rowType}> = ${JSON.stringify(rows)}`

/** A font of pictures, and the module that gives each picture's code point. */
export async function writeFont(
  name: string,
  codes: Record<string, number>,
  bytes: Uint8Array,
): Promise<void> {
  await writeFile(new URL(`${name}s.ttf`, APP_FOLDER), bytes)
  await write(
    APP_FOLDER,
    `${name}s.ts`,
    `export const ${name}Codes = ${JSON.stringify(codes)}\nexport const ${name}Font: number = require('./${name}s.ttf')`,
  )
}
