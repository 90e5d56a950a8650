import type { League } from '@lmt/core/model/series'
import { parseISO } from 'date-fns/parseISO'
import { useStrings } from './useStrings'

/** A source that knows no date gives the start of Unix time. */
const UNKNOWN_DATE = '1970-01-01'

/** "Premium · Aug 12 – Aug 24, 2026" */
export function useLeagueFacts(): (league: League) => string {
  const t = useStrings()
  return ({ tier, startDate, endDate }) => {
    const name = t(`browse.tier.${tier}`)
    if ([startDate, endDate].includes(UNKNOWN_DATE)) return name
    const [start, end] = [parseISO(startDate), parseISO(endDate)]
    return `${name} · ${t('browse.dates', { start, end })}`
  }
}
