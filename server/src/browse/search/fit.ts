import { termsOf, withoutFillers } from './terms'

/** How well a name answers a search, best first. */
export const FIT = { whole: 0, word: 1, wordStart: 2, inside: 3, none: 4 }

function wordsFit(terms: string[], words: string[]): number {
  const [typed, key] = [terms.join(''), words.join('')]
  if (!terms.every((term) => key.includes(term))) return FIT.none
  if (typed === key || typed === withoutFillers(words).join(''))
    return FIT.whole
  if (terms.every((term) => words.includes(term))) return FIT.word
  const startsWord = (text: string): boolean =>
    words.some((_, at) => words.slice(at).join('').startsWith(text))
  return startsWord(typed) || terms.every(startsWord)
    ? FIT.wordStart
    : FIT.inside
}

export type Fitted<T> = T & { fit: number }

/** Splits each name and tag once. The result rates them all against any terms, by the better of the two. */
export function fitter<T extends { name: string; tag?: string }>(
  candidates: T[],
): (terms: string[]) => Fitted<T>[] {
  const split = candidates.map((one) => ({
    one,
    spellings: [termsOf(one.name), termsOf(one.tag ?? '')],
  }))
  return (terms) =>
    split.map(({ one, spellings }) => ({
      ...one,
      fit: Math.min(...spellings.map((words) => wordsFit(terms, words))),
    }))
}
