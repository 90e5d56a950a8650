import { hash } from 'node:crypto'

/** Names content, the same on every backend. It keeps no secret. */
export const shortHash = (
  content: Uint8Array | string,
  length: number,
  digits: 'hex' | 'base64url' = 'hex',
): string => hash('sha1', content, digits).slice(0, length)
