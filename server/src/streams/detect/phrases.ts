/** A run of adjacent words, `from` up to but not including `to`, that spells a phrase. */
export interface Mention<Meaning> {
  meaning: Meaning
  from: number
  to: number
}

/**
 * Finds phrases in a list of words, however either is spaced: "cloud9" is in "Cloud 9 wins".
 * A run is followed only while some phrase begins with it, so most words cost one look-up.
 */
export function phraseFinder<Meaning>(
  phrases: [spelling: string, meaning: Meaning][],
): (words: string[]) => Mention<Meaning>[] {
  const beginnings = new Map<string, Meaning[]>()
  for (const [spelling, meaning] of phrases) {
    for (let length = 1; length <= spelling.length; length++) {
      const beginning = spelling.slice(0, length)
      if (!beginnings.has(beginning)) beginnings.set(beginning, [])
    }
    beginnings.get(spelling)?.push(meaning)
  }

  return (words) => {
    const mentions: Mention<Meaning>[] = []
    for (let from = 0; from < words.length; from++) {
      let run = ''
      for (let to = from + 1; to <= words.length; to++) {
        run += words[to - 1]
        const meanings = beginnings.get(run)
        if (!meanings) break
        for (const meaning of meanings) mentions.push({ meaning, from, to })
      }
    }
    return mentions
  }
}
