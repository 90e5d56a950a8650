// Between the tracker's memory and the store.
import groupBy from 'lodash/groupBy'
import { DATES } from '../tracker/series/limits'
import {
  FRESH_WATCH,
  isOpen,
  type Match,
  type Notes,
} from '../tracker/series/match'
import { nodeKeyOf } from '../tracker/series/schedule'
import { allMatches, type Tracker } from '../tracker/series/tracker'
import { packAway } from './packAway'
import type { Changes, IngestStore, MatchChange } from './storage'

const byId = <Entry extends { id: string }>(
  entries: Entry[],
): Map<string, Entry> => new Map(entries.map((entry) => [entry.id, entry]))

const byLeague = (matches: Match[]): Tracker['matches'] =>
  new Map(Object.entries(groupBy(matches, ({ notes }) => notes.leagueId)))

export const emptyTracker = (
  chosenFeaturedId: string | undefined,
): Tracker => ({
  matches: new Map(),
  registry: {
    teams: new Map(),
    leagues: new Map(),
    listed: new Map(),
    chosenFeaturedId,
  },
  proNames: new Map(),
  liveReadAt: 0,
  scheduleReadAt: new Map(),
  removedMatchIds: [],
})

/** Takes everything that is stored from the store, and keeps the rest. */
export async function resumed(
  tracker: Tracker,
  store: IngestStore<Notes>,
  now: number,
): Promise<Tracker> {
  const watches = new Map(
    allMatches(tracker).map(({ id, watch }) => [id, watch]),
  )
  const matches = (await store.loadMatches(now - DATES.stale)).map(
    ({ state, notes }): Match => {
      const { id } = state.series
      return {
        id,
        state,
        notes,
        watch: watches.get(id) ?? FRESH_WATCH,
        unsaved: null,
      }
    },
  )
  const [teams, leagues] = [
    byId(await store.loadTeams()),
    byId(await store.loadLeagues()),
  ]
  return {
    ...tracker,
    matches: byLeague(matches),
    registry: { ...tracker.registry, teams, leagues },
  }
}

function changedEntries<Entry>(
  before: ReadonlyMap<string, Entry>,
  after: ReadonlyMap<string, Entry>,
): Entry[] {
  return before === after
    ? []
    : [...after]
        .filter(([id, entry]) => before.get(id) !== entry)
        .map(([, entry]) => entry)
}

function changeOf({ state, notes, unsaved }: Match): MatchChange<Notes>[] {
  if (!unsaved) return []
  const { node, teamIds } = notes
  const nodeKey =
    node && nodeKeyOf(node.nodeId, teamIds, state.series.status === 'cancelled')
  return [{ state, notes, nodeKey, ...unsaved }]
}

export const changesBetween = (
  saved: Tracker,
  next: Tracker,
): Changes<Notes> => ({
  teams: changedEntries(saved.registry.teams, next.registry.teams),
  leagues: changedEntries(saved.registry.leagues, next.registry.leagues),
  matches: allMatches(next).flatMap(changeOf),
  removedMatchIds: next.removedMatchIds,
})

/** The tracker once its changes are stored. Matches that closed long ago leave it. */
export function asSaved(tracker: Tracker, now: number): Tracker {
  const matches = allMatches(tracker)
    .filter(
      (match) =>
        isOpen(match) ||
        now - Math.max(match.state.time, match.watch.seenAt) < DATES.stale,
    )
    .map((match) => {
      const state = isOpen(match) ? match.state : packAway(match.state)
      return match.unsaved || state !== match.state
        ? { ...match, state, unsaved: null }
        : match
    })
  return { ...tracker, matches: byLeague(matches), removedMatchIds: [] }
}
