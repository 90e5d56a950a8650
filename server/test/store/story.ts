import { EMPTY_MATCH, revise, type Revision } from '@lmt/core/feed/fold'
import { gameShape, seriesShape } from '@lmt/core/feed/format'
import type { GameDetail } from '@lmt/core/model/game'
import type { GameHeader, Series, Side } from '@lmt/core/model/series'
import type { MatchChange } from '../../src/ingest/storage'

const POLL_MS = 5000
const team = (id: string, name: string) => ({
  id,
  name,
  tag: '',
  logoUrl: null,
  region: '',
})
let stories = 0

/** Writes one match's revisions by hand, with no tracker, and remembers every state. */
export class Story {
  readonly id = `match${++stories}`
  readonly revisions: Revision[] = []
  private taken = 0
  private gameCount = 0

  constructor(private now = Date.now()) {
    this.edit({
      ...seriesShape.empty,
      id: this.id,
      league: {
        ...seriesShape.empty.league,
        id: '7',
        startDate: '2026-01-01',
        endDate: '2026-02-01',
      },
      teamA: team('1', 'Abyss Wardens'),
      teamB: team('2', 'Copper Foxes'),
      scheduledAt: now,
    })
  }

  get state() {
    return this.revisions.at(-1)?.state ?? EMPTY_MATCH
  }

  get gameId() {
    return this.state.game!.id
  }

  edit(series: Partial<Series>, game: GameDetail | null = this.state.game) {
    const next = { series: { ...this.state.series, ...series }, game }
    const revision = revise(this.state, next, this.now)
    if (revision) this.revisions.push(revision)
    this.now += POLL_MS
    return this
  }

  /** Finishes the game before it in the same revision, with no winner yet. */
  startGame(clockSec = 0) {
    const id = `${this.id.slice(5)}00${++this.gameCount}`
    const header: GameHeader = {
      id,
      number: this.gameCount,
      status: 'live',
      clockSec,
      radiantTeamId: '1',
      killsRadiant: 0,
      killsDire: 0,
      netWorthLead: 0,
      spectators: 10,
      winner: null,
      stillDeliveries: 0,
      startedAt: this.now,
      endedAt: null,
      updatedAt: this.now,
    }
    const earlier = this.state.series.games.map((game) => ({
      ...game,
      status: 'finished' as const,
    }))
    return this.edit(
      { status: 'live', games: [...earlier, header] },
      { ...gameShape.empty, id, mapVersion: '7.42' },
    )
  }

  play(polls: number, secondsEach = 5) {
    for (let poll = 0; poll < polls; poll++) {
      const clockSec = this.state.series.games.at(-1)!.clockSec + secondsEach
      this.edit(
        this.withHeader(this.gameId, { clockSec, updatedAt: this.now }),
        { ...this.state.game!, roshanSec: this.state.seq % 480 },
      )
    }
    return this
  }

  endGame(winner: Side | null, id = this.gameId) {
    return this.edit(
      this.withHeader(id, { status: 'finished', winner, endedAt: this.now }),
    )
  }

  /** The revisions that are not stored yet, or the first `count` of them. */
  change(count = Infinity, alerts = false): MatchChange<unknown> {
    const revisions = this.revisions.slice(this.taken, this.taken + count)
    this.taken += revisions.length
    const { state } = this.revisions[this.taken - 1]!
    return { state, revisions, notes: null, nodeKey: null, alerts }
  }

  private withHeader(id: string, fields: Partial<GameHeader>) {
    return {
      games: this.state.series.games.map((game) =>
        game.id === id ? { ...game, ...fields } : game,
      ),
    }
  }
}
