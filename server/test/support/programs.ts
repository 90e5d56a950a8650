import { existsSync, readdirSync } from 'node:fs'
import { delimiter, join } from 'node:path'

// Debian keeps servers off an ordinary user's PATH.
const POSTGRES_ROOT = '/usr/lib/postgresql'
const postgresDirs = existsSync(POSTGRES_ROOT)
  ? readdirSync(POSTGRES_ROOT).map((major) => join(POSTGRES_ROOT, major, 'bin'))
  : []
const PROGRAM_DIRS = [
  ...(process.env.PATH ?? '').split(delimiter),
  '/usr/sbin',
  ...postgresDirs,
]

/** The full path of the first of these programs that is installed. */
export function findProgram(...names: string[]) {
  return names
    .flatMap((name) => PROGRAM_DIRS.map((dir) => join(dir, name)))
    .find((path) => existsSync(path))
}
