import { EventEmitter } from 'node:events'
import type { Cast } from '@lmt/core/model/cast'
import type { League } from '@lmt/core/model/series'
import { MINUTE_MS } from '@lmt/core/time'
import { Mutex } from 'async-mutex'
import type { Changes } from '../ingest/storage'
import type { LeagueInfo } from '../sources/source'
import { featuredLeague, publicLeague } from '../tracker/directory'
import { EMPTY_BOARD, type Board } from './board'
import { readCasts, replaceCasts } from './casts'
import type { Database, Db } from './database'
import { readFeaturable } from './directory'
import { advance, type HeldMatch } from './heldMatch'
import { isOver } from './matchRows'
import { pruneCasts, pruneRewind } from './prune'
import { readCurrent, readMatches } from './readMatches'
import { writeChanges } from './writeChanges'

/** A match stays in memory this long after its last change: fans may be 15 minutes behind. */
const HELD_AFTER_END_MS = 30 * MINUTE_MS

/**
 * The database, and the board that mirrors what is current in it. The leader writes through it,
 * and the other backends catch up. Both take turns, so the board only ever shows committed data.
 */
export class Store extends EventEmitter<{ change: [Board] }> {
  board = EMPTY_BOARD
  readonly db: Db
  readonly #turns = new Mutex()
  #featurable: LeagueInfo[] = []
  #waitingCatchUp: Promise<void> | null = null
  #term = 0

  constructor(
    private readonly database: Database,
    private readonly chosenLeagueId: string | undefined,
  ) {
    super()
    this.db = database.db
  }

  /** Calls that come while one is waiting its turn share it, so a slow backend builds no queue. */
  catchUp(): Promise<void> {
    return (this.#waitingCatchUp ??= this.#turns.runExclusive(async () => {
      this.#waitingCatchUp = null
      const since = Date.now() - HELD_AFTER_END_MS
      const matches = await readCurrent(this.db, since, this.board.matches)
      const casts = await readCasts(this.db)
      this.#featurable = await readFeaturable(this.db, this.chosenLeagueId)
      this.#publish({ matches, casts })
    }))
  }

  /** Makes this backend the one that may write. Whatever an earlier leader still tries fails. */
  async beginTerm(): Promise<void> {
    const { term } = await this.db
      .updateTable('leadership')
      .set((eb) => ({ term: eb('term', '+', 1) }))
      .returning('term')
      .executeTakeFirstOrThrow()
    this.#term = term
    await this.catchUp()
  }

  /** Matches by id: from the board where it has them, otherwise from the database. */
  async find(ids: string[]): Promise<Map<string, HeldMatch>> {
    const { matches } = this.board
    const found = await readMatches(
      this.db,
      ids.filter((id) => !matches.has(id)),
    )
    for (const id of ids) {
      const held = matches.get(id)
      if (held) found.set(id, held)
    }
    return found
  }

  commit(changes: Changes<unknown>): Promise<void> {
    return this.#turns.runExclusive(async () => {
      const stored = await this.find(
        changes.matches.map(({ state }) => state.series.id),
      )
      this.#featurable = await this.#write(async (db) => {
        await writeChanges(db, changes, stored)
        return changes.leagues.length > 0
          ? readFeaturable(db, this.chosenLeagueId)
          : this.#featurable
      })

      const matches = new Map(this.board.matches)
      for (const { state, revisions } of changes.matches) {
        const { id } = state.series
        if (revisions.length > 0)
          matches.set(id, advance(stored.get(id) ?? null, revisions))
      }
      for (const id of changes.removedMatchIds) matches.delete(id)
      const since = Date.now() - HELD_AFTER_END_MS
      for (const [id, { state }] of matches)
        if (isOver(state) && state.time <= since) matches.delete(id)
      this.#publish({ matches })
    })
  }

  saveCasts(casts: Map<string, Cast[]>): Promise<void> {
    return this.#turns.runExclusive(async () => {
      await this.#write((db) => replaceCasts(db, casts))
      this.#publish({ casts })
    })
  }

  /** Clears what has outlived its time. */
  async prune(now: number, signal?: AbortSignal): Promise<void> {
    await this.#write((db) => pruneCasts(db, now))
    let hasMore = true
    while (hasMore && !signal?.aborted)
      hasMore = await this.#write((db) => pruneRewind(db, now))
  }

  #write<T>(work: (db: Db) => Promise<T>): Promise<T> {
    return this.db.transaction().execute(async (db) => {
      // The row stays locked to the end, so a new term begins wholly before or after this write.
      const { term } = await db
        .selectFrom('leadership')
        .select('term')
        .forUpdate()
        .executeTakeFirstOrThrow()
      if (term !== this.#term)
        throw new Error('Another backend has taken over as the leader')
      await this.database.announce(db)
      return work(db)
    })
  }

  #featured(): League | null {
    const now = Date.now()
    const league = featuredLeague(this.#featurable, now, this.chosenLeagueId)
    return league ? publicLeague(league, league.id) : null
  }

  #publish(parts: Partial<Board>): void {
    this.board = { ...this.board, ...parts, featured: this.#featured() }
    this.emit('change', this.board)
  }
}
