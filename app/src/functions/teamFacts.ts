import type { Team } from '@lmt/core/model/series'

/** "TSpirit · EEU", or undefined for a team with neither. */
export const teamFacts = ({ name, tag, region }: Team): string | undefined =>
  [tag !== name && tag, region].filter(Boolean).join(' · ') || undefined
