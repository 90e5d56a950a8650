import createError from 'http-errors'
import { LRUCache } from 'lru-cache'
import type { Board } from '../../store/board'
import { gameIn, readGame, type Game, type StoredGame } from '../../store/games'
import type { HeldMatch } from '../../store/heldMatch'
import type { Store } from '../../store/store'
import type { Encoded } from './encoded'
import { createReplyCache } from './replyCache'

const READS_KEPT = 100

/** Requests for one id share a read. */
const sharedReads = <T extends object>(
  read: (id: string) => Promise<T | undefined>,
): LRUCache<string, T> =>
  new LRUCache({ max: READS_KEPT, ignoreFetchAbort: true, fetchMethod: read })

/**
 * One board, and the replies made from it. The next board gets a new snapshot, so nothing here is
 * ever invalidated, and a slow request cannot leave a stale reply behind for later ones.
 */
export class Snapshot {
  /** By address as it was asked. Many addresses can share one reply. */
  readonly byUrl = createReplyCache()
  readonly #byMeaning = createReplyCache()
  readonly #oldMatches: LRUCache<string, HeldMatch>
  readonly #oldGames: LRUCache<string, StoredGame>
  readonly board: Board

  constructor(store: Store) {
    this.board = store.board
    this.#oldMatches = sharedReads(async (id) =>
      (await store.find([id])).get(id),
    )
    this.#oldGames = sharedReads((id) => readGame(store.db, id))
  }

  /** `key` holds only values that we know, so junk in a request never causes encoding. */
  encodeOnce(key: string, encode: () => Encoded): Encoded {
    return this.#byMeaning.memo(key, { context: encode })
  }

  /** Only a match that has been over for a while takes a read of the database. */
  async match(id: string): Promise<HeldMatch> {
    const match =
      this.board.matches.get(id) ?? (await this.#oldMatches.fetch(id))
    if (!match) throw createError(404, `There is no match ${id}`)
    return match
  }

  /** Only a game that its match has moved on from takes a read of the database. */
  async game(id: string): Promise<Game> {
    const held = [...this.board.matches.values()].find(
      ({ state }) => state.game?.id === id,
    )
    const stored = held ? undefined : await this.#oldGames.fetch(id)
    const match = stored ? await this.match(stored.matchId) : held
    const game = match && gameIn(match.state, id, stored?.detail)
    if (!game) throw createError(404, `There is no game ${id}`)
    return game
  }
}
