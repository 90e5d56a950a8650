import { formatClock } from '@lmt/core/game/clock'
import type { Cast } from '@lmt/core/model/cast'
import { useTranslation } from 'react-i18next'
import { megabytesAnHour } from '../../functions/cast/quality'
import { useFormat } from '../useFormat'

interface CastText {
  /** 72 MB/h or 1.5 GB/h */
  dataRate(kbps: number): string
  /** 42 s, or 2:05 from a minute up */
  span(ms: number): string
  viewers(cast: Cast): string
}

export function useCastText(): CastText {
  const { t, i18n } = useTranslation()
  const format = useFormat()
  return {
    dataRate(kbps) {
      const megabytes = megabytesAnHour(kbps)
      if (megabytes < 1000) return t('streams.megabytes', { size: megabytes })
      const size = (megabytes / 1000).toLocaleString(i18n.language, {
        maximumFractionDigits: 1,
      })
      return t('streams.gigabytes', { size })
    },
    span(ms) {
      const seconds = Math.round(ms / 1000)
      return seconds < 60
        ? t('streams.seconds', { seconds })
        : formatClock(seconds)
    },
    viewers: (cast) =>
      t('streams.viewers', { viewers: format.compact(cast.viewers) }),
  }
}
