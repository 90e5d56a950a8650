import { useRoute, type RouteProp } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { QueryNotice } from '../../components/generic/QueryNotice'
import { GamePicker } from '../../components/match/GamePicker'
import { Timeline } from '../../components/match/Timeline'
import { CaptionHost } from '../../components/ui/Caption'
import { Screen } from '../../components/ui/Screen'
import { useMatchView } from '../../hooks/useMatchView'
import { MomentContext } from '../../hooks/useMoment'
import type { RootParams } from '../../routes/params'
import { Body } from './Body'

function Match({ matchId }: { matchId: string }): ReactNode {
  const { t } = useTranslation()
  const view = useMatchView(matchId)
  const { feed, series, header, detail, track } = view
  return (
    <Screen
      pushed
      wide
      title={series?.league.name ?? t('match.title')}
      subtitle={
        series &&
        [series.stage, t('common.bestOf', { games: series.bestOf })]
          .filter(Boolean)
          .join(' · ')
      }
      actions={
        series && (
          <GamePicker
            series={series}
            chosen={view.gameNumber}
            onPick={view.pickGame}
          />
        )
      }
      updatedAt={feed.dataUpdatedAt}
    >
      <MomentContext value={view.clock}>
        {series ? (
          <Body
            series={series}
            view={view}
          />
        ) : (
          <QueryNotice query={feed} />
        )}
        {header && detail && track && (
          <Timeline
            matchId={matchId}
            view={view}
            game={header}
            track={track}
            events={detail.events}
          />
        )}
      </MomentContext>
    </Screen>
  )
}

/** An alert can point this screen at another match, and nothing of the last one may carry over. */
export function MatchDetailScreen(): ReactNode {
  const { matchId } = useRoute<RouteProp<RootParams, 'match'>>().params
  return (
    <CaptionHost key={matchId}>
      <Match matchId={matchId} />
    </CaptionHost>
  )
}
