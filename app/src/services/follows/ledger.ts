import type { HeldFollow } from '@lmt/core/api/install'
import type { Target } from '@lmt/core/model/follow'
import differenceBy from 'lodash/differenceBy'
import unionBy from 'lodash/unionBy'
import xorBy from 'lodash/xorBy'

export interface Follow extends HeldFollow {
  tag?: string
  logoUrl?: string | null
}

/** The phone's copy of the follows, which is the truth. */
export interface Ledger {
  follows: Follow[]
  /** The targets whose state the server has not confirmed, in the order of their last change. */
  pending: Target[]
  /** False when the stored copy was missing or damaged: the server's list then fills it, once. */
  isWhole: boolean
  /** Whether the settings that the server last took let it send pushes. */
  serverSends: boolean
}

export type Edit = (ledger: Ledger) => Ledger

export const keyOf = ({ targetType, targetId }: Target): string =>
  `${targetType}/${targetId}`

export const findFollow = (
  ledger: Ledger,
  target: Target,
): Follow | undefined =>
  ledger.follows.find((follow) => keyOf(follow) === keyOf(target))

const without = <T extends Target>(list: T[], target: Target): T[] =>
  differenceBy(list, [target], keyOf)

const targetOf = ({ targetType, targetId }: Target): Target => ({
  targetType,
  targetId,
})

const changed = (
  ledger: Ledger,
  target: Target,
  follows: Follow[],
): Ledger => ({
  ...ledger,
  follows,
  pending: [...without(ledger.pending, target), targetOf(target)],
})

/** Adds the follow, or replaces it in its place. */
export const putFollow =
  (follow: Follow): Edit =>
  (ledger) => {
    const old = findFollow(ledger, follow)
    const follows = old
      ? ledger.follows.map((each) => (each === old ? follow : each))
      : [...ledger.follows, follow]
    return changed(ledger, follow, follows)
  }

export const dropFollow =
  (target: Target): Edit =>
  (ledger) =>
    changed(ledger, target, without(ledger.follows, target))

/** The server took `notify` (undefined: an unfollow). A change made meanwhile stays pending. */
export const confirm =
  (target: Target, notify: boolean | undefined): Edit =>
  (ledger) =>
    findFollow(ledger, target)?.notify === notify
      ? { ...ledger, pending: without(ledger.pending, target) }
      : ledger

/** Makes pending whatever the server holds differently from the phone. */
export const reconcile =
  (held: HeldFollow[], serverSends: boolean): Edit =>
  (ledger) => {
    const lost = ledger.isWhole ? [] : differenceBy(held, ledger.pending, keyOf)
    const follows = unionBy<Follow>(ledger.follows, lost, keyOf)
    const differing = xorBy<HeldFollow>(
      held,
      follows,
      (follow) => `${keyOf(follow)}/${follow.notify}`,
    )
    const pending = unionBy(ledger.pending, differing.map(targetOf), keyOf)
    return { follows, pending, isWhole: true, serverSends }
  }
