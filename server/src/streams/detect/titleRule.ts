import type { Cast } from '@lmt/core/model/cast'
import type { Series } from '@lmt/core/model/series'
import groupBy from 'lodash/groupBy'
import type { LiveStream } from '../../sources/streamSource'
import { phraseFinder, type Mention } from './phrases'
import { leagueSpellings, RERUN_SPELLINGS, teamSpellings } from './spellings'
import { nameWords, titleWords } from './words'

type Pairing = Pick<Series, 'id' | 'teamA' | 'teamB' | 'league'>
type Role = 'teamA' | 'teamB' | 'league'
type Named = Mention<{ matchId: string; role: Role }>

export interface Found {
  stream: LiveStream
  matchedBy: Cast['matchedBy']
}

const findReruns = phraseFinder(RERUN_SPELLINGS.map((word) => [word, true]))

const isRerun = (words: string[], tags: string[]): boolean =>
  [words, ...tags.map(nameWords)].some((text) => findReruns(text).length > 0)

const overlap = (a: Named, b: Named): boolean => a.from < b.to && b.from < a.to

function phrasesOf(match: Pairing): [string, Named['meaning']][] {
  const as = (role: Role, spellings: string[]): [string, Named['meaning']][] =>
    spellings.map((spelling) => [spelling, { matchId: match.id, role }])
  return [
    ...as('teamA', match.teamA ? teamSpellings(match.teamA) : []),
    ...as('teamB', match.teamB ? teamSpellings(match.teamB) : []),
    ...as('league', leagueSpellings(match.league)),
  ]
}

/** A word names one thing: "Spirit Academy" is not also Spirit, nor "BetBoom Dacha" BetBoom. */
function judge(mentions: Named[]): Cast['matchedBy'] | null {
  const of = (role: Role): Named[] =>
    mentions.filter(({ meaning }) => meaning.role === role)
  const league = of('league')
  const team = (role: Role): Named[] =>
    of(role).filter((name) => !league.some((other) => overlap(name, other)))
  if (mentions.length > 1) {
    const teamB = team('teamB')
    if (team('teamA').some((a) => teamB.some((b) => !overlap(a, b))))
      return 'teams'
  }
  return league.length > 0 ? 'league' : null
}

/** The streams whose titles name both teams of a match, or its league, by match id. */
export function matchTitles(
  streams: LiveStream[],
  matches: Pairing[],
): Map<string, Found[]> {
  const findNames = phraseFinder(matches.flatMap(phrasesOf))
  const found = new Map(matches.map(({ id }) => [id, [] as Found[]]))
  for (const stream of streams) {
    const words = titleWords(stream.title)
    const mentions = findNames(words)
    if (mentions.length === 0 || isRerun(words, stream.tags)) continue
    const byMatch = groupBy(mentions, ({ meaning }) => meaning.matchId)
    for (const [id, named] of Object.entries(byMatch)) {
      const matchedBy = judge(named)
      if (matchedBy) found.get(id)?.push({ stream, matchedBy })
    }
  }
  return found
}
