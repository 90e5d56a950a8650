import type { Series } from '@lmt/core/model/series'
import type { ReactNode } from 'react'
import { QueryNotice } from '../../components/generic/QueryNotice'
import { Notice } from '../../components/ui/Notice'
import type { MatchOnShow } from '../../hooks/useMatchView'
import { useStrings } from '../../hooks/useStrings'

/** Says why the game on show has no stats. */
export function NoStats({
  series,
  view: { header, gameNumber, earlierGame },
}: {
  series: Series
  view: MatchOnShow
}): ReactNode {
  const t = useStrings()
  if (header?.startedAt) return <QueryNotice query={earlierGame} />
  if (gameNumber !== undefined)
    return (
      <Notice
        icon='visibility-off'
        message={t('match.gameWithoutStats', { number: gameNumber })}
      />
    )
  if (series.status === 'cancelled')
    return (
      <Notice
        icon='event-busy'
        message={t('match.cancelled')}
      />
    )
  if (series.status === 'finished')
    return (
      <Notice
        icon='visibility-off'
        message={t('match.noStats')}
      />
    )
  return (
    <Notice
      icon='schedule'
      message={t('match.notStarted')}
    />
  )
}
