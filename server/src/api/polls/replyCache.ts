import { LRUCache } from 'lru-cache'
import type { Encoded } from './encoded'

const MAX_BYTES = 32 * 2 ** 20
/** Headers and bookkeeping. A body counts twice, for its compressed forms. */
const ENTRY_BYTES = 1000

export type ReplyCache = LRUCache<string, Encoded, () => Encoded>

/** Stays within its size, whatever is asked for. `memo(key, { context })` builds what it lacks. */
export const createReplyCache = (): ReplyCache =>
  new LRUCache({
    maxSize: MAX_BYTES,
    sizeCalculation: ({ body }, key) =>
      ENTRY_BYTES + key.length + 2 * body.length,
    memoMethod: (_key, _stale, { context: build }) => build(),
  })
