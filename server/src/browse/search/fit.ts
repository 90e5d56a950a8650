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

/** The better fit of a name and, for a team, its tag. */
export const fit = (
  terms: string[],
  { name, tag = '' }: { name: string; tag?: string },
): number =>
  Math.min(wordsFit(terms, termsOf(name)), wordsFit(terms, termsOf(tag)))
