import { createHash } from 'node:crypto'

export const contentHash = (bytes: Buffer): string =>
  createHash('sha1').update(bytes).digest('hex').slice(0, 12)
