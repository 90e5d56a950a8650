import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import type { MatchSection } from '../components/generic/MatchSections'
import type { MatchDay } from '../functions/matchDays'
import { serverNow } from '../services/serverClock'
import { useFormat } from './useFormat'
import { useStrings } from './useStrings'

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const

/** A titled section for each day: "Today · Thu 12 Jun". */
export function useDaySections(days: MatchDay[]): MatchSection[] {
  const t = useStrings()
  const format = useFormat()
  return days.map(({ day, matches }) => {
    const near = NEAR_DAYS[differenceInCalendarDays(day, serverNow()) + 1]
    const date = format.day(day)
    return {
      key: String(day),
      title: near ? `${t(`browse.day.${near}`)} · ${date}` : date,
      data: matches,
    }
  })
}
