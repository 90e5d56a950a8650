import fc from 'fast-check'
import set from 'lodash/set'
import { expect, test } from 'vitest'
import type { Step } from '../../../src/ingest/ledger'
import { parseLeagues } from '../../../src/sources/valve/leagues'
import { parseResult } from '../../../src/sources/valve/results'
import { parseSchedules } from '../../../src/sources/valve/schedules'
import { parseSeriesLinks } from '../../../src/sources/valve/seriesLinks'
import { parseProNames, parseTeam } from '../../../src/sources/valve/teams'
import {
  trackLeagues,
  trackLinks,
  trackResults,
  trackSchedule,
  trackTeams,
} from '../../../src/tracker/series/tracker'
import { frame, League } from '../../support/league'
import {
  info,
  leagueWith,
  links,
  playedNode,
  pros,
  result,
  team,
} from './replies'

const pathsIn = (value: unknown): string[][] =>
  typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([key, inner]) => [
        [key],
        ...pathsIn(inner).map((path) => [key, ...path]),
      ])
    : []

const oddValue = fc.oneof(
  fc.jsonValue({ maxDepth: 1 }),
  fc.constantFrom(
    undefined,
    0,
    -1,
    1.5,
    2 ** 32 - 1,
    2 ** 53,
    1e308,
    '0',
    '',
    'a\u0000b',
    '\ud83d',
    'x'.repeat(9000),
  ),
)

/** The reply with a few of its values replaced. */
const damaged = (reply: object) =>
  fc
    .array(fc.tuple(fc.constantFrom(...pathsIn(reply)), oddValue), {
      minLength: 1,
      maxLength: 3,
    })
    .map((edits) =>
      JSON.stringify(
        edits.reduce(
          (sofar, [path, value]) => set(sofar, path, structuredClone(value)),
          structuredClone(reply),
        ),
      ),
    )

const route = <Parsed>(
  name: string,
  reply: object,
  parse: (text: string) => Parsed,
  track: (parsed: Parsed) => Step,
) => ({
  name,
  reply,
  read(text: string) {
    const parsed = parse(text)
    return { parsed, step: track(parsed) }
  },
})

test.each([
  route(
    'leagues',
    { infos: [info] },
    parseLeagues,
    (list) => (tracker, tick) => trackLeagues(tracker, list, tick),
  ),
  route(
    'schedules',
    { leagues: [leagueWith([playedNode])] },
    parseSchedules,
    ([schedule]) =>
      (tracker, tick) =>
        schedule ? trackSchedule(tracker, schedule, new Set(), tick) : tracker,
  ),
  route(
    'links',
    links,
    parseSeriesLinks,
    (found) => (tracker, tick) => trackLinks(tracker, found, tick),
  ),
  route(
    'results',
    result,
    (text) => parseResult(text, '8001'),
    (found) => (tracker, tick) =>
      trackResults(tracker, new Map(found ? [['8001', found]] : []), tick),
  ),
  route(
    'teams',
    team,
    (text) => parseTeam(text, '11'),
    (found) => (tracker, tick) =>
      trackTeams(tracker, found ? [found] : [], tick),
  ),
  route(
    'pro names',
    pros,
    (text) => [...parseProNames(text)],
    () => (tracker) => tracker,
  ),
])(
  'a damaged reply of $name is refused, or is clean and can be tracked and stored',
  ({ reply, read }) => {
    fc.assert(
      fc.property(
        fc.oneof(
          { arbitrary: damaged(reply), weight: 9 },
          { arbitrary: fc.json(), weight: 1 },
        ),
        (text) => {
          let news
          try {
            news = read(text)
          } catch (error) {
            expect((error as Error).message).toMatch(
              /gave a reply that cannot be read$/,
            )
            return
          }
          // JSON escapes control characters and half characters, and nothing else, as \u.
          expect(
            JSON.stringify(news.parsed).replaceAll('\\\\', ''),
          ).not.toMatch(/\\u|x{200}/)
          new League().poll(frame(8001)).apply(news.step)
        },
      ),
      { numRuns: 300 },
    )
  },
)
