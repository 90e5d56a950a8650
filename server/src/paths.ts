import { fileURLToPath } from 'node:url'

/**
 * The full path of a file that ships with the package, given from the package's root.
 * This file and the bundle, dist/server/main.js, both lie two folders below that root.
 */
export function packagePath(path: string): string {
  return fileURLToPath(new URL(`../../${path}`, import.meta.url))
}
