import type { Cast } from '@lmt/core/model/cast'
import sortBy from 'lodash/sortBy'

/** The fan's languages first, then by audience, coarsely, so that rows seldom change places. */
export function orderCasts(casts: Cast[], languages: string[]): Cast[] {
  const rankOf = ({ language }: Cast): number => {
    const rank = languages.indexOf(language.split('-')[0] ?? '')
    return rank === -1 ? languages.length : rank
  }
  return sortBy(casts, rankOf, ({ viewers }) => -Math.floor(Math.log2(viewers)))
}
