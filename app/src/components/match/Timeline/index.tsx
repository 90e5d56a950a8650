import { formatClock } from '@lmt/core/game/clock'
import type { GameEvent } from '@lmt/core/model/game'
import type { GameHeader } from '@lmt/core/model/series'
import { useState, type ReactNode } from 'react'
import useLatestCallback from 'use-latest-callback'
import { hornTime } from '../../../functions/replay'
import { shareOfClock, spotAtShare, type Track } from '../../../functions/track'
import type { MatchOnShow } from '../../../hooks/useMatchView'
import type { Replay } from '../../../hooks/useReplay'
import { useStrings } from '../../../hooks/useStrings'
import { serverNow } from '../../../services/serverClock'
import { SyncControls } from '../../player/SyncControls'
import { Box } from '../../ui/Box'
import { Chip } from '../../ui/Chip'
import { Text } from '../../ui/Text'
import { EdgeButton, PlayButton } from './Buttons'
import { Slider } from './Slider'
import { styles } from './styles'

const SPEEDS = [1, 10, 30]

interface Props {
  matchId: string
  view: MatchOnShow
  game: GameHeader
  track: Track
  events: GameEvent[]
  onDragging(isDragging: boolean): void
}

function thumbShare(
  { playhead, moment, recording }: Replay,
  track: Track,
  game: GameHeader,
): number {
  if (!playhead) return 1
  const { spot } = playhead
  if ('draftShare' in spot) return spot.draftShare * track.draftShare
  if ('clockSec' in spot) return shareOfClock(track, spot.clockSec)
  if (game.clockSec > 0 || !moment || !recording)
    return shareOfClock(track, game.clockSec)
  const draftMs = (hornTime(recording) ?? recording.to) - recording.from
  return (
    track.draftShare *
    Math.min((moment.time - recording.from) / Math.max(draftMs, 1), 1)
  )
}

export function Timeline({
  matchId,
  view,
  game,
  track,
  events,
  onDragging,
}: Props): ReactNode {
  const t = useStrings()
  const { replay, seek, isLive, isAtEdge, isSynced } = view
  const { playhead, moment, problem, speed } = replay

  // The buttons stay as they were during a drag, or the slider would change length under the finger.
  const wanted = { sync: isSynced && isAtEdge, speed: playhead?.isPlaying }
  const [gripped, setGripped] = useState<typeof wanted | null>(null)
  const buttons = gripped ?? wanted

  const isPlaying = playhead?.isPlaying ?? true
  const isWaiting = playhead && !moment && problem !== 'gone'
  const action = isWaiting
    ? 'wait'
    : !playhead && game.status === 'finished'
      ? 'replay'
      : isPlaying
        ? 'pause'
        : 'play'
  const { startedAt } = game
  const { frozenAt, lagMs } = view.clock
  const playOrPause = useLatestCallback(() =>
    action === 'replay'
      ? seek({ time: startedAt ?? 0 }, true)
      : seek(
          {
            time: Math.max(frozenAt ?? serverNow() - lagMs, view.revisionTime),
          },
          !isPlaying,
        ),
  )
  const seekShare = (share: number): void =>
    share === 1
      ? view.pickGame(game.number)
      : seek(spotAtShare(track, share), playhead?.isPlaying)

  return (
    <Box style={styles.timeline}>
      {problem && (
        <Text
          role='alert'
          variant='subtext'
          style={styles.problem}
        >
          {t(`match.timeline.${problem}`)}
        </Text>
      )}
      <Box style={styles.controls}>
        <PlayButton
          action={action}
          onPress={playOrPause}
        />
        <Slider
          track={track}
          share={thumbShare(replay, track, game)}
          valueText={
            game.status === 'draft'
              ? t('common.phase.draft')
              : formatClock(game.clockSec)
          }
          events={events}
          onSeek={seekShare}
          onDrag={(share) => {
            setGripped(buttons)
            onDragging(true)
            seekShare(share)
          }}
          onRelease={() => {
            setGripped(null)
            onDragging(false)
          }}
        />
        {buttons.speed && (
          <Chip
            label={t('match.timeline.speed', { speed })}
            aria-label={t('match.timeline.speedLabel', { speed })}
            onPress={() =>
              replay.setSpeed(SPEEDS[SPEEDS.indexOf(speed) + 1] ?? 1)
            }
          />
        )}
        {buttons.sync ? (
          <SyncControls matchId={matchId} />
        ) : (
          <EdgeButton
            isLive={isLive}
            isThere={isLive ? isAtEdge : !playhead}
            onPress={view.goToEdge}
          />
        )}
      </Box>
    </Box>
  )
}
