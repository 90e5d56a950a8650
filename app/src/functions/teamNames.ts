import type { Team } from '@lmt/core/model/series'
import { FILLER_WORDS } from '@lmt/core/text/fillers'

/** Up to three letters that stand for a team without a logo. */
export function monogram({ name, tag }: Pick<Team, 'name' | 'tag'>): string {
  if (tag && [...tag].length <= 3) return tag.toUpperCase()
  const words = name.match(/[\p{L}\p{N}]+/gu) ?? [name]
  const telling = words.filter(
    (word) => !FILLER_WORDS.includes(word.toLowerCase()),
  )
  const [first = '', second] = telling.length > 0 ? telling : words
  const letters = second
    ? [[...first][0], [...second][0]]
    : [...first].slice(0, 2)
  return letters.join('').toUpperCase()
}

/** What a team is called where there is room for one word. */
export const shortName = (team: Pick<Team, 'name' | 'tag'>): string =>
  [team.tag, team.name].find((name) => name && name.length <= 8) ??
  monogram(team)
