import { DAY_MS } from '@lmt/core/time'
import { publicLeague, publicTeam } from '../../../src/tracker/directory'

const ids = new Map()
/** The same name always gets the same id. */
export const idOf = (name) =>
  ids.get(name) ?? ids.set(name, String(ids.size + 1)).get(name)

export const team = (name, fields = {}) => ({
  id: idOf(name),
  name,
  tag: '',
  region: '',
  logoSource: '',
  ...fields,
})

export const league = (name, fields = {}) => ({
  id: idOf(name),
  name,
  tier: 'professional',
  isChampionship: false,
  startsAt: Date.now() - 7 * DAY_MS,
  endsAt: Date.now() + 7 * DAY_MS,
  lastActiveAt: Date.now(),
  ...fields,
})

let count = 0

/** A best of three between teams of these names, won 2-0 by the first a day ago. */
export const series = (
  a,
  b,
  { leagueName = 'Harbor Cup', ...fields } = {},
) => ({
  id: `m${++count}`,
  league: publicLeague(league(leagueName), undefined),
  teamA: a && publicTeam(team(a)),
  teamB: b && publicTeam(team(b)),
  stage: '',
  stageHasTable: false,
  bestOf: 3,
  scoreA: 2,
  scoreB: 0,
  scheduledAt: Date.now() - DAY_MS,
  status: 'finished',
  games: [],
  ...fields,
})
