import { useCastDelay } from './usePlayer'
import { useServerNow } from './useServerNow'

/** The latest server time of a match that the fan may see: as far as their cast has got, or Infinity. */
export function useCastTime(matchId: string): number {
  const { delayMs, frozenAt } = useCastDelay(matchId)
  const now = useServerNow(delayMs > 0 && frozenAt === null)
  return frozenAt ?? (delayMs > 0 ? now - delayMs : Infinity)
}
