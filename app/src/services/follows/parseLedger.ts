import { TARGET_TYPES, type Target } from '@lmt/core/model/follow'
import type { Follow, Ledger } from './ledger'

type Unchecked<T> = Partial<Record<keyof T, unknown>> | null | undefined

const isTarget = (value: Unchecked<Target>): value is Target =>
  TARGET_TYPES.some((type) => type === value?.targetType) &&
  typeof value?.targetId === 'string'

const isFollow = (value: Unchecked<Follow>): value is Follow =>
  typeof value?.notify === 'boolean' &&
  typeof value.name === 'string' &&
  typeof (value.tag ?? '') === 'string' &&
  typeof (value.logoUrl ?? '') === 'string' &&
  isTarget(value)

/** Keeps every entry that is still sound, whatever became of the rest. */
export function parseLedger(value: unknown): Ledger {
  const stored = value as Unchecked<Ledger>
  const follows = Array.isArray(stored?.follows) ? stored.follows : [null]
  return {
    follows: follows.filter(isFollow),
    pending: Array.isArray(stored?.pending)
      ? stored.pending.filter(isTarget)
      : [],
    isWhole: stored?.isWhole === true && follows.every(isFollow),
    serverSends: stored?.serverSends === true,
  }
}
