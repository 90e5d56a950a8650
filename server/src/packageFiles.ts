import { fileURLToPath } from 'node:url'

// This file (server/src/) and the bundle (dist/server/) both lie two folders below the root.
const inPackage = (path: string): string =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url))

/** Where the files that ship with the package are. */
export const packageFiles = {
  manifest: inPackage('package.json'),
  web: inPackage('dist/web'),
  databaseSeed: inPackage('dist/seed/database.tar.gz'),
  media: inPackage('server/media'),
}
