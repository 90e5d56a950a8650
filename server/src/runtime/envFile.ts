import { readFile } from 'node:fs/promises'
import { parse } from 'dotenv'
import mapKeys from 'lodash/mapKeys'
import type { Environment } from './settings'
import { StartError } from './startError'

/** The settings in a `.env` file. Having none is fine. */
export async function readEnvFile(path: string): Promise<Environment> {
  const text = await readFile(path, 'utf8').catch(
    (error: NodeJS.ErrnoException) => {
      if (error.code === 'ENOENT') return ''
      throw new StartError(`${path} cannot be read: ${error.message}`)
    },
  )
  // PowerShell's `>` writes UTF-16. Read as UTF-8 it sets nothing, and the demo would start.
  if (text.includes('\0'))
    throw new StartError(`${path} must be saved as UTF-8`)
  return mapKeys(parse(text), (_value, name) => name.toUpperCase())
}
