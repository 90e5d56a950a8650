import { isSearchable } from '@lmt/core/text/search'
import type { TeamInfo } from '../../sources/source'
import type { Db } from '../../store/database'
import { teamCandidates } from './candidates'
import { fitter, type Fitted } from './fit'
import { pairings, termsOf, withoutFillers } from './terms'

/** Two long names and a "vs". It bounds the readings that one search costs. */
const MOST_TERMS = 10

/** The teams that each half of a search may mean. */
export type Rivals = [Fitted<TeamInfo>[], Fitted<TeamInfo>[]]

/** However a search splits, its first telling word is one team's and its last is the other's. */
export async function findRivals(db: Db, text: string): Promise<Rivals[]> {
  const terms = termsOf(text)
  const readings = terms.length <= MOST_TERMS ? pairings(terms) : []
  // A lone letter is in too many names to narrow them down.
  const telling = withoutFillers(terms).filter(isSearchable)
  if (readings.length === 0 || telling.length === 0) return []
  const rateLeft = fitter(await teamCandidates(db, telling[0]!, text))
  const rateRight = fitter(await teamCandidates(db, telling.at(-1)!, text))
  return readings.map(([left, right]) => [rateLeft(left), rateRight(right)])
}
