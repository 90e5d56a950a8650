import type { IngestStore } from '../ingest/storage'
import { readLeagues, readTeams } from './directory'
import { currentMatches } from './readMatches'
import type { Store } from './store'

export function ingestStoreOf<Notes>(store: Store): IngestStore<Notes> {
  const { db } = store
  return {
    async loadMatches(since) {
      // A commit that seemed to fail may have gone through, so the board is not taken on trust.
      await store.catchUp()
      const rows = await currentMatches(db, since)
        .select(['id', 'notes'])
        .execute()
      const matches = await store.find(rows.map(({ id }) => id))
      return rows.flatMap(({ id, notes }) => {
        const state = matches.get(id)?.state
        return state ? [{ state, notes: JSON.parse(notes) as Notes }] : []
      })
    },
    loadTeams: () => readTeams(db),
    loadLeagues: () => readLeagues(db),
    async loadNodeKeys(leagueIds) {
      const keys = new Map(leagueIds.map((id) => [id, new Set<string>()]))
      if (leagueIds.length === 0) return keys
      const rows = await db
        .selectFrom('matches')
        .select(['league_id', 'node_key'])
        .where('league_id', 'in', leagueIds)
        .execute()
      for (const { league_id, node_key } of rows)
        if (node_key !== null) keys.get(league_id)?.add(node_key)
      return keys
    },
    commit: (changes) => store.commit(changes),
  }
}
