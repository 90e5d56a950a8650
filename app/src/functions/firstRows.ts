import type { StandingsGroup } from '@lmt/core/api/matches'

/** The tables, cut off after this many rows in all. */
export function firstRows(
  groups: StandingsGroup[],
  rows: number,
): StandingsGroup[] {
  let left = rows
  return groups.flatMap((group) => {
    const standings = group.standings.slice(0, left)
    left -= standings.length
    return standings.length > 0 ? { ...group, standings } : []
  })
}
