import { talentRows } from './generated/talents'

/** The pair of ability ids that a hero chooses from at levels 10, 15, 20 and 25. */
export const heroTalents = (heroId: number): number[][] =>
  talentRows[heroId] ?? []
