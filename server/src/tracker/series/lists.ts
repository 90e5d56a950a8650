import type { Match, Moment } from './match'

/** Replaces the match of the same id, or adds it. */
export function withMatch(matches: Match[], match: Match): Match[] {
  const index = matches.findIndex(({ id }) => id === match.id)
  if (matches[index] === match) return matches
  const changed = [...matches]
  changed[index < 0 ? matches.length : index] = match
  return changed
}

/** Applies each report in turn. One that fails changes nothing, and the rest still count. */
export function applyEach<Report>(
  reports: Report[],
  matches: Match[],
  apply: (matches: Match[], report: Report) => Match[],
  { onFault }: Moment,
): Match[] {
  return reports.reduce((sofar, report) => {
    try {
      return apply(sofar, report)
    } catch (error) {
      onFault(error as Error)
      return sofar
    }
  }, matches)
}
