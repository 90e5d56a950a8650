import { playerKey } from '@lmt/core/game/playerKey'
import type { Series } from '@lmt/core/model/series'
import { usePreventRemove } from '@react-navigation/native'
import clamp from 'lodash/clamp'
import { useMemo, useState, type ReactNode } from 'react'
import { useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Draft } from '../../components/match/Draft'
import { Header } from '../../components/match/Header'
import { PlayerDetail } from '../../components/match/PlayerDetail'
import { Tabs } from '../../components/match/Tabs'
import { CastList } from '../../components/player/CastList'
import { PlayerSlot } from '../../components/player/PlayerSlot'
import { Box } from '../../components/ui/Box'
import { matchLayout, type MatchTab } from '../../functions/matchLayout'
import type { MatchOnShow } from '../../hooks/useMatchView'
import { usePlayer, usePlayerLayout } from '../../hooks/usePlayer'
import { useSize } from '../../hooks/useSize'
import { useTeamNames } from '../../hooks/useTeamNames'
import { GAP } from '../../themes'
import { NoStats } from './NoStats'
import { Overview } from './Overview'
import { Panel } from './Panel'
import { styles } from './styles'
import { TabPage } from './TabPage'
import { useTabs } from './useTabs'

const STATS_SHARE = 0.42
const STATS_WIDTH = { least: 390, most: 560 }

export function Body({
  series,
  view,
  isDragging,
}: {
  series: Series
  view: MatchOnShow
  /** Whether a finger is on the timeline. */
  isDragging: boolean
}): ReactNode {
  const { header: game, detail, clock, replay } = view
  const screen = useWindowDimensions()
  const insets = useSafeAreaInsets()
  const video = usePlayerLayout(series.id)
  const isListening = usePlayer().session?.mode === 'listen'
  const cast = isListening ? 'audio' : video
  const layout = useMemo(
    () => matchLayout(screen.width, screen.height, cast),
    [screen.width, screen.height, cast],
  )
  const teams = useTeamNames(series, game)
  const { tab, drawn, choose } = useTabs(layout.tabs, isDragging)
  const [openKey, onOpenPlayer] = useState<string | null>(null)
  const [{ height }, ruler] = useSize()

  const speed = !replay.playhead
    ? 1
    : replay.playhead.isPlaying
      ? replay.speed
      : 0
  const onShow = game &&
    detail && { game, detail, clock, teams, speed, onOpenPlayer }
  const player = detail?.players.find(
    (candidate) => playerKey(candidate) === openKey,
  )
  usePreventRemove(player !== undefined, () => onOpenPlayer(null))

  const room = screen.width - insets.left - insets.right - 2 * GAP
  const hasOverview =
    layout.hasOverview && (onShow !== undefined || video !== 'none')
  const width = hasOverview
    ? Math.floor(
        Math.min(
          clamp(room * STATS_SHARE, STATS_WIDTH.least, STATS_WIDTH.most),
          room * 0.55,
        ),
      )
    : room
  const overviewWidth = room - width - GAP
  const isHeaderAside = hasOverview && layout.headerAboveOverview
  const headerWidth = isHeaderAside ? overviewWidth : width

  const header = (
    <Header
      series={series}
      game={game}
      clock={clock}
      behind={replay.playhead ? 'replay' : view.isSynced ? 'synced' : null}
      width={headerWidth}
    >
      {onShow && layout.draft !== 'none' && (
        <Draft
          draft={detail.draft}
          firstToDraft={detail.firstToDraft}
          isDrafting={game.status === 'draft'}
          showsPicks={layout.draft === 'whole'}
          teams={teams}
          width={headerWidth - 2 * GAP}
        />
      )}
    </Header>
  )
  const panel = (page: MatchTab): ReactNode => {
    if (page === 'streams')
      return (
        <CastList
          matchId={series.id}
          casts={view.casts}
        />
      )
    if (!onShow)
      return (
        <NoStats
          series={series}
          view={view}
        />
      )
    return (
      <Panel
        onShow={onShow}
        tab={page}
        width={width}
        height={height}
        onJump={view.seek}
      />
    )
  }

  return (
    <Box style={styles.body}>
      {hasOverview && (
        <Box
          style={[styles.stack, styles.paintedLast, { width: overviewWidth }]}
        >
          <PlayerSlot matchId={series.id} />
          {isHeaderAside && header}
          {onShow && <Overview {...onShow} />}
        </Box>
      )}
      <Box style={styles.fill}>
        {!hasOverview && video !== 'none' && (
          <Box style={styles.aboveHeader}>
            <PlayerSlot matchId={series.id} />
          </Box>
        )}
        {!isHeaderAside && header}
        {onShow && player && (
          <PlayerDetail
            player={player}
            players={detail.players}
            game={game}
            teams={teams}
            width={width}
            onOpen={onOpenPlayer}
          />
        )}
        <TabPage isShown={!player}>
          {onShow && layout.pinsScoreboard && (
            <Panel
              isPinned
              tab='scoreboard'
              onShow={onShow}
              width={width}
              height={height}
              onJump={view.seek}
            />
          )}
          <Tabs
            tabs={layout.tabs}
            chosen={tab}
            onChoose={choose}
          />
          <Box
            role='tabpanel'
            style={styles.fill}
          >
            {ruler}
            {drawn.map((page) => (
              <TabPage
                key={page}
                isShown={page === tab}
              >
                {panel(page)}
              </TabPage>
            ))}
          </Box>
        </TabPage>
      </Box>
    </Box>
  )
}
