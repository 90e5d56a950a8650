import { FILLER_WORDS } from '@lmt/core/text/fillers'
import { searchKey } from '@lmt/core/text/words'

/** Apostrophes and dots are left out: they sit inside names such as Na`Vi and Virtus.pro. */
const TERM_BREAK = /[\s\p{Pd}/,:&|+_]+/u
const VERSUS = ['vs', 'v', 'x', 'versus', 'against', 'contra']

/** The words of a name or a search, each as a search key. */
export const termsOf = (text: string): string[] =>
  text.split(TERM_BREAK).map(searchKey).filter(Boolean)

export const withoutFillers = (terms: string[]): string[] =>
  terms.filter((term) => !FILLER_WORDS.includes(term))

export type Pairing = [left: string[], right: string[]]

/** Every way to read the terms as two teams, with or without a "vs" between them. */
export function pairings(terms: string[]): Pairing[] {
  return terms
    .flatMap((term, at): Pairing[] => {
      const starts = VERSUS.includes(term) ? [at, at + 1] : [at]
      return starts.map((start) => [terms.slice(0, at), terms.slice(start)])
    })
    .filter((sides) => sides.every((side) => withoutFillers(side).length > 0))
}
