import { revise } from '@lmt/core/feed/fold'
import type { GameDetail } from '@lmt/core/model/game'
import type { GameHeader, MatchStatus, Series } from '@lmt/core/model/series'
import isEqual from 'lodash/isEqual'
import { arrange, gamesOf, type Game } from './games'
import { DATES } from './limits'
import type { Match, Moment, Notes } from './match'
import { leagueIn, teamIn } from './registry'
import { bestOfIn, isDecided, scoreOf, type Score } from './score'

export interface Amendment extends Partial<Omit<Notes, 'games' | 'remade'>> {
  games?: Game[]
  detail?: GameDetail
  /** Of a start that this amendment brings: whether the match was seen waiting shortly before. */
  wasAwaited?: boolean
  /** And whether the game or node has only just begun. */
  isFreshStart?: boolean
}

function statusOf(
  notes: Notes,
  games: GameHeader[],
  score: Score,
): MatchStatus {
  if (games.some(({ status }) => status !== 'finished')) return 'live'
  if (isDecided(score, bestOfIn(notes))) return 'finished'
  const wasPlayed = games.length > 0 || score[0] + score[1] > 0
  if (notes.closedBy || notes.node?.isCompleted)
    return wasPlayed ? 'finished' : 'cancelled'
  return notes.beganAt === null ? 'scheduled' : 'live'
}

/** The planned time, unless the match began before it or on another day. */
function timeOf({ node, beganAt }: Notes): number {
  const planned = node?.scheduledAt ?? null
  if (beganAt === null || planned === null) return beganAt ?? planned ?? 0
  const delay = beganAt - planned
  return -DATES.drift < delay && delay < DATES.stale ? planned : beganAt
}

function seriesOf(
  id: string,
  notes: Notes,
  games: GameHeader[],
  { registry, now }: Moment,
): Series {
  const [a, b] = notes.teamIds
  const score = scoreOf(games, notes)
  return {
    id,
    league: leagueIn(registry, notes.leagueId, now),
    teamA: a === null ? null : teamIn(registry, a),
    teamB: b === null ? null : teamIn(registry, b),
    stage: notes.node?.stage ?? '',
    stageHasTable: notes.node?.stageHasTable ?? false,
    bestOf: bestOfIn(notes),
    scoreA: score[0],
    scoreB: score[1],
    scheduledAt: timeOf(notes),
    status: statusOf(notes, games, score),
    games,
  }
}

const isAtItsStart = ({ scoreA, scoreB, games }: Series): boolean =>
  scoreA + scoreB === 0 && games.every(({ number }) => number === 1)

/**
 * The one way to change a match. Rules only add evidence; numbers, score and status are worked
 * out afresh from all of it, so the order in which the sources report cannot matter to them.
 */
export function amend(
  match: Match,
  amendment: Amendment,
  moment: Moment,
): Match {
  const {
    games = gamesOf(match),
    detail = match.state.game,
    wasAwaited = false,
    isFreshStart = false,
    ...facts
  } = amendment
  const stated = { ...match.notes, ...facts }
  const { counted, remade } = arrange(games, stated.node)
  const notes: Notes = {
    ...stated,
    games: games.map(({ id, lobbyWins, leastNumber, result }) => ({
      id,
      lobbyWins,
      leastNumber,
      result,
    })),
    remade,
  }
  const series = seriesOf(match.id, notes, counted, moment)
  const game = counted.some(({ id }) => id === detail?.id) ? detail : null
  const revision = revise(match.state, { series, game }, moment.now)
  if (!revision && isEqual(notes, match.notes)) return match

  // `beganAt` is set once and stored, which is what keeps a match to one alert.
  const alerts =
    match.notes.beganAt === null &&
    series.status === 'live' &&
    (wasAwaited || (isFreshStart && isAtItsStart(series)))
  return {
    ...match,
    notes,
    state: revision?.state ?? match.state,
    unsaved: {
      revisions: (match.unsaved?.revisions ?? []).concat(revision ?? []),
      alerts: alerts || (match.unsaved?.alerts ?? false),
    },
  }
}
