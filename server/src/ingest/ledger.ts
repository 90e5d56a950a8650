import { Mutex } from 'async-mutex'
import type { Notes } from '../tracker/series/match'
import type { Tick, Tracker } from '../tracker/series/tracker'
import { asSaved, changesBetween, emptyTracker, resumed } from './changes'
import type { IngestStore } from './storage'

export type Step = (tracker: Tracker, tick: Tick) => Tracker

export interface LedgerOptions extends Omit<Tick, 'now'> {
  store: IngestStore<Notes>
  featuredId: string | undefined
}

/**
 * Keeps the tracker in step with the store. Changes are made one at a time, each in one
 * transaction, and memory moves on only once that has committed.
 */
export class Ledger {
  private readonly mutex = new Mutex()
  private saved: Tracker
  private isInStep = false

  constructor(private readonly options: LedgerOptions) {
    this.saved = emptyTracker(options.featuredId)
  }

  /** As it was last stored. */
  get tracker(): Tracker {
    return this.saved
  }

  /** Loads what the store has, unless memory is known to match it. */
  async open(): Promise<void> {
    await this.apply((tracker) => tracker)
  }

  apply(step: Step): Promise<void> {
    const { pollMs, onFault } = this.options
    return this.transact(async (tracker) =>
      step(tracker, { now: Date.now(), pollMs, onFault }),
    )
  }

  /** Nothing else is tracked until `change` resolves, so it must not wait for the network. */
  transact(
    change: (tracker: Tracker) => Promise<Tracker>,
    { alerts = true } = {},
  ): Promise<void> {
    const { store } = this.options
    return this.mutex.runExclusive(async () => {
      if (!this.isInStep)
        this.saved = await resumed(this.saved, store, Date.now())
      this.isInStep = true
      const next = await change(this.saved)
      const changes = changesBetween(this.saved, next)
      if (Object.values(changes).some((list) => list.length > 0)) {
        const matches = changes.matches.map((match) => ({
          ...match,
          alerts: alerts && match.alerts,
        }))
        // A commit that fails may still have landed, so only the store knows what it has.
        this.isInStep = false
        await store.commit({ ...changes, matches })
        this.isInStep = true
      }
      this.saved = asSaved(next, Date.now())
    })
  }
}
