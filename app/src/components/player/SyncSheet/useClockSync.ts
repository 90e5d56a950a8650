import { LONGEST_CAST_DELAY_MS } from '@lmt/core/model/cast'
import { useState } from 'react'
import { setDelay } from '../../../functions/cast/changes'
import { placeClock } from '../../../functions/cast/clock'
import type { Session } from '../../../functions/cast/session'
import { useCastFeed } from '../../../hooks/player/useCastFeed'
import { useCastText } from '../../../hooks/player/useCastText'
import { useHistory } from '../../../hooks/useHistory'
import { usePlayer } from '../../../hooks/usePlayer'
import { useStrings } from '../../../hooks/useStrings'
import { serverNow } from '../../../services/serverClock'

interface ClockSync {
  /** Sets the delay from the clock that the cast shows now. Null stands for unreadable text. */
  syncTo(clockSec: number | null): boolean
  /** Why the last try set no delay. */
  remark: string | null
}

export function useClockSync(session: Session): ClockSync {
  const t = useStrings()
  const text = useCastText()
  const { change } = usePlayer()
  const [remark, setRemark] = useState<string | null>(null)

  // Fetched as the sheet opens, so that the tap on Sync takes effect at that very second.
  const [from] = useState(() => serverNow() - LONGEST_CAST_DELAY_MS)
  const tape = useCastFeed(session).data?.tape
  const span =
    tape && from < tape.first.time ? { from, to: tape.first.time } : null
  const history = useHistory(session.matchId, span).data

  function apply(clockSec: number | null): string | null {
    if (clockSec === null) return t('streams.sync.badClock')
    if (!tape) return t('streams.sync.noHistory')
    const placing = placeClock(
      history ? [tape, history] : [tape],
      clockSec,
      serverNow(),
    )
    switch (placing.is) {
      case 'behind':
        change(setDelay(placing.ms))
        return null
      case 'ahead':
        change(setDelay(0))
        return placing.ms < 1000
          ? null
          : t('streams.sync.ahead', { span: text.span(placing.ms) })
      case 'tooFar':
        return t(`streams.sync.${span && !history ? 'noHistory' : 'tooFar'}`)
      case 'noClock':
        return t('streams.sync.noClock')
    }
  }

  return {
    remark,
    syncTo(clockSec) {
      const outcome = apply(clockSec)
      setRemark(outcome)
      return outcome === null
    },
  }
}
