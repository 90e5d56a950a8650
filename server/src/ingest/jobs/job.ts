import type { MatchSource } from '../../sources/source'
import type { Tracker } from '../../tracker/series/tracker'
import type { Step } from '../ledger'
import type { IngestStore } from '../storage'

export interface JobOptions {
  source: MatchSource
  store: IngestStore<unknown>
  /** The time between polls. */
  pollMs: number
  /** While the past is played through, whatever can wait for the present does. */
  isCatchingUp: boolean
}

/** What a job has fetched, ready to be tracked. */
export interface News {
  step: Step
  /** A part that could not be fetched. The rest is tracked all the same. */
  failure?: Error
  /** Called once the step is stored: until then, the job asks for the same again. */
  onStored?(): void
}

/** One of the source's routes. Periods are in polls of the live feed. */
export interface Job {
  /** Its name in `/health`. */
  name: string
  /** The job whose first run this one waits for, for a poll at most. */
  follows?: string
  period: number
  /** The wait after a first failure. */
  retry: number
  /** Null when there was nothing to ask. */
  fetch(tracker: Tracker, now: number): Promise<News | null>
}

/** Asks for each item at once, and keeps the answers that came. */
export async function askEach<Item, Answer>(
  items: Item[],
  ask: (item: Item) => Promise<Answer>,
): Promise<{ answered: [Item, Answer][]; failure: Error | undefined }> {
  const answered: [Item, Answer][] = []
  let failure: Error | undefined
  await Promise.all(
    items.map((item) =>
      ask(item).then(
        (answer) => answered.push([item, answer]),
        (error: Error) => (failure ??= error),
      ),
    ),
  )
  return { answered, failure }
}
