import { EMPTY_MATCH, fold } from '@lmt/core/feed/fold'
import type { MatchState } from '@lmt/core/model/match'
import type { Notes } from '../../src/ingest'
import type { Changes, IngestStore } from '../../src/ingest/storage'
import type { LeagueInfo, TeamInfo } from '../../src/sources/source'

interface Row {
  state: MatchState
  notes: string
  nodeKey: string | null
}

/** Keeps what a database would: states folded from the bytes alone, and notes as JSON. */
export class MemoryStore implements IngestStore<Notes> {
  readonly rows = new Map<string, Row>()
  readonly teams = new Map<string, TeamInfo>()
  readonly leagues = new Map<string, LeagueInfo>()
  /** A match id for each alert, repeats included. */
  readonly alerts: string[] = []
  commits = 0

  /** In the order that they were first stored. */
  get series() {
    return [...this.rows.values()].map(({ state }) => state.series)
  }

  async loadMatches(since: number) {
    return [...this.rows.values()]
      .filter(
        ({ state }) =>
          state.time > since ||
          ['scheduled', 'live'].includes(state.series.status),
      )
      .map(({ state, notes }) => ({ state, notes: JSON.parse(notes) }))
  }

  loadTeams = async () => [...this.teams.values()]
  loadLeagues = async () => [...this.leagues.values()]
  loadNodeKeys = async (ids: string[]) =>
    new Map(ids.map((id) => [id, this.nodeKeys(id)]))

  nodeKeys(leagueId: string) {
    const rows = [...this.rows.values()].filter(
      ({ state }) => state.series.league.id === leagueId,
    )
    return new Set(rows.flatMap(({ nodeKey }) => nodeKey ?? []))
  }

  async commit(changes: Changes<Notes>) {
    this.write(changes)
  }

  write({ teams, leagues, matches, removedMatchIds }: Changes<Notes>) {
    this.commits++
    for (const team of teams) this.teams.set(team.id, team)
    for (const league of leagues) this.leagues.set(league.id, league)
    for (const {
      state: claimed,
      revisions,
      notes,
      nodeKey,
      alerts,
    } of matches) {
      const { id } = claimed.series
      const before = this.rows.get(id)?.state ?? EMPTY_MATCH
      const state = revisions.reduce(
        (sofar, { bytes }) => fold(sofar, bytes),
        before,
      )
      if (state.seq !== claimed.seq || state.time !== claimed.time)
        throw new Error(`The revisions of ${id} do not follow what is stored`)
      this.rows.set(id, { state, notes: JSON.stringify(notes), nodeKey })
      if (alerts) this.alerts.push(id)
    }
    for (const id of removedMatchIds) this.rows.delete(id)
  }
}
