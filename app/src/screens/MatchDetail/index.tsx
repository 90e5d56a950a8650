import { useRoute, type RouteProp } from '@react-navigation/native'
import { useState, type ReactNode } from 'react'
import { QueryNotice } from '../../components/generic/QueryNotice'
import { GamePicker } from '../../components/match/GamePicker'
import { Timeline } from '../../components/match/Timeline'
import { CaptionHost } from '../../components/ui/Caption'
import { Screen } from '../../components/ui/Screen'
import { useMatchEdge, type MatchEdge } from '../../hooks/useMatchEdge'
import { useMatchView } from '../../hooks/useMatchView'
import { useStrings } from '../../hooks/useStrings'
import type { RootParams } from '../../routes/params'
import { Body } from './Body'

function Page({
  matchId,
  edge,
}: {
  matchId: string
  edge: MatchEdge
}): ReactNode {
  const t = useStrings()
  const view = useMatchView(matchId, edge)
  const { feed, series, header, detail, track } = view
  const [isDragging, setDragging] = useState(false)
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
      {series ? (
        <Body
          series={series}
          view={view}
          isDragging={isDragging}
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
          onDragging={setDragging}
        />
      )}
    </Screen>
  )
}

/** Apart from the page, so that a drag on the timeline does not run the queries' hooks again. */
function Match({ matchId }: { matchId: string }): ReactNode {
  return (
    <Page
      matchId={matchId}
      edge={useMatchEdge(matchId)}
    />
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
