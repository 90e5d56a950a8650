// The tracker's whole state, and a pure step for each kind of news: (tracker, news, tick) -> tracker.
import groupBy from 'lodash/groupBy'
import type {
  GameResult,
  LeagueInfo,
  LiveGames,
  Schedule,
  SeriesLink,
  TeamInfo,
} from '../../sources/source'
import { amend } from './amend'
import { POLLS } from './limits'
import { trackFrames } from './live'
import { hasGame, type Match, type Moment } from './match'
import {
  withLeagueList,
  withLeagues,
  withLeaguesInPlay,
  withMentionedTeams,
  withTeams,
  type Registry,
} from './registry'
import { withResult } from './results'
import { trackNodes } from './schedule'

export interface Tracker {
  /** Open matches and lately closed ones, by league id. */
  matches: ReadonlyMap<string, Match[]>
  registry: Registry
  proNames: ReadonlyMap<string, string>
  /** When the live feed, and each league's schedule, last gave a good reply. */
  liveReadAt: number
  scheduleReadAt: ReadonlyMap<string, number>
  removedMatchIds: string[]
}

export type Tick = Omit<Moment, 'registry'>

export const allMatches = ({ matches }: Tracker): Match[] =>
  [...matches.values()].flat()

const wasWatching = (
  readAt: number | undefined,
  { now, pollMs }: Tick,
): boolean => now - (readAt ?? -Infinity) <= POLLS.witnessed * pollMs

function mapMatches(
  tracker: Tracker,
  tick: Tick,
  change: (match: Match, moment: Moment) => Match,
): Tracker {
  const moment = { ...tick, registry: tracker.registry }
  const matches = [...tracker.matches].map(
    ([id, list]) => [id, list.map((match) => change(match, moment))] as const,
  )
  return { ...tracker, matches: new Map(matches) }
}

/** Matches carry their league and teams, so a new name or logo is a revision of each that shows it. */
function trackRegistry(
  tracker: Tracker,
  registry: Registry,
  tick: Tick,
): Tracker {
  const { teams, leagues } = tracker.registry
  if (registry.teams === teams && registry.leagues === leagues)
    return { ...tracker, registry }
  return mapMatches({ ...tracker, registry }, tick, (match, moment) => {
    const { leagueId, teamIds } = match.notes
    const isChanged =
      registry.leagues.get(leagueId) !== leagues.get(leagueId) ||
      teamIds.some(
        (id) => id !== null && registry.teams.get(id) !== teams.get(id),
      )
    return isChanged ? amend(match, {}, moment) : match
  })
}

export const trackLeagues = (
  tracker: Tracker,
  leagues: LeagueInfo[],
  tick: Tick,
): Tracker =>
  trackRegistry(
    tracker,
    withLeagueList(tracker.registry, leagues, tick.now),
    tick,
  )

export const trackTeams = (
  tracker: Tracker,
  teams: TeamInfo[],
  tick: Tick,
): Tracker => trackRegistry(tracker, withTeams(tracker.registry, teams), tick)

export function trackLive(
  before: Tracker,
  { frames, unreadableIds }: LiveGames,
  tick: Tick,
): Tracker {
  const inPlay = withLeaguesInPlay(
    before.registry,
    frames.map(({ leagueId }) => leagueId),
    tick.now,
  )
  const teams = frames.flatMap(({ radiant, dire }) => [radiant, dire])
  const tracker = trackRegistry(before, withMentionedTeams(inPlay, teams), tick)
  const { registry, proNames, liveReadAt } = tracker
  const moment = {
    ...tick,
    registry,
    proNames,
    wasWatching: wasWatching(liveReadAt, tick),
  }
  const inFeed = new Set([...frames.map(({ id }) => id), ...unreadableIds])
  const byLeague = new Map(Object.entries(groupBy(frames, 'leagueId')))
  const matches = new Map(tracker.matches)
  for (const id of new Set([...matches.keys(), ...byLeague.keys()]))
    matches.set(
      id,
      trackFrames(
        matches.get(id) ?? [],
        byLeague.get(id) ?? [],
        inFeed,
        moment,
      ),
    )
  return { ...tracker, matches, liveReadAt: tick.now }
}

export function trackSchedule(
  before: Tracker,
  schedule: Schedule,
  storedKeys: ReadonlySet<string>,
  tick: Tick,
): Tracker {
  const { league, teams, nodes } = schedule
  const unnamed = nodes.flatMap(({ teamIds }) =>
    teamIds.flatMap((id) => (id === null ? [] : { id })),
  )
  const mentioned = withMentionedTeams(before.registry, [...teams, ...unnamed])
  const tracker = trackRegistry(before, withLeagues(mentioned, [league]), tick)
  const { registry, scheduleReadAt } = tracker
  const moment = {
    ...tick,
    registry,
    wasWatching: wasWatching(scheduleReadAt.get(league.id), tick),
  }
  const known = tracker.matches.get(league.id) ?? []
  const tracked = trackNodes(known, schedule, storedKeys, moment)
  const keptIds = new Set(tracked.map(({ id }) => id))
  return {
    ...tracker,
    matches: new Map(tracker.matches).set(league.id, tracked),
    scheduleReadAt: new Map(scheduleReadAt).set(league.id, tick.now),
    removedMatchIds: [
      ...tracker.removedMatchIds,
      ...known.map(({ id }) => id).filter((id) => !keptIds.has(id)),
    ],
  }
}

export const trackLinks = (
  tracker: Tracker,
  links: SeriesLink[],
  tick: Tick,
): Tracker =>
  mapMatches(tracker, tick, (match, moment) => {
    const found = match.notes.node
      ? undefined
      : links.find(({ gameId }) => hasGame(match, gameId))
    if (!found) return match
    const { link } = match.notes
    return amend(
      match,
      {
        link: {
          nodeId: found.nodeId ?? link.nodeId,
          seriesId: found.seriesId ?? link.seriesId,
        },
      },
      moment,
    )
  })

/** `results` is by game id. */
export const trackResults = (
  tracker: Tracker,
  results: ReadonlyMap<string, GameResult>,
  tick: Tick,
): Tracker =>
  mapMatches(tracker, tick, (before, moment) =>
    before.notes.games.reduce((match, { id }) => {
      const result = results.get(id)
      return result ? withResult(match, id, result, moment) : match
    }, before),
  )
