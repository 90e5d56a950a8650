import { formatClock } from '@lmt/core/game/clock'
import type { GameEvent } from '@lmt/core/model/game'
import type { GameHeader } from '@lmt/core/model/series'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'
import { hornTime } from '../../../functions/replay'
import { shareOfClock, spotAtShare, type Track } from '../../../functions/track'
import type { MatchView } from '../../../hooks/useMatchView'
import type { Replay } from '../../../hooks/useReplay'
import { serverNow } from '../../../services/serverClock'
import { theme } from '../../../themes'
import { SyncControls } from '../../player/SyncControls'
import { Chip } from '../../ui/Chip'
import { IconButton } from '../../ui/IconButton'
import { Text } from '../../ui/Text'
import { Slider } from './Slider'
import { styles } from './styles'

const SPEEDS = [1, 10, 30]

interface Props {
  matchId: string
  view: MatchView
  game: GameHeader
  track: Track
  events: GameEvent[]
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
}: Props): ReactNode {
  const { t } = useTranslation()
  const { replay, seek, isLive, isAtEdge, isSynced } = view
  const { playhead, moment, problem, speed } = replay

  const mainButton = (): ReactNode => {
    if (playhead && !moment && problem !== 'gone')
      return (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={theme.text}
          style={styles.wait}
        />
      )
    if (!playhead && game.status === 'finished') {
      return (
        <IconButton
          icon='replay'
          label={t('match.timeline.replay')}
          onPress={() => seek({ time: game.startedAt ?? 0 }, true)}
        />
      )
    }
    const isPlaying = playhead?.isPlaying ?? true
    const here = (): number =>
      moment?.time ?? view.clock.frozenAt ?? serverNow() - view.clock.lagMs
    return (
      <IconButton
        icon={isPlaying ? 'pause' : 'play-arrow'}
        label={t(isPlaying ? 'match.timeline.pause' : 'match.timeline.play')}
        onPress={() => seek({ time: here() }, !isPlaying)}
      />
    )
  }

  const edgeButton = (): ReactNode => {
    if (isSynced && isAtEdge) return <SyncControls matchId={matchId} />
    if (isLive)
      return (
        <Chip
          filled={isAtEdge}
          color={theme.live}
          icon={isAtEdge ? 'sensors' : 'skip-next'}
          label={t('match.timeline.live')}
          aria-label={t('match.timeline.toLive')}
          onPress={view.goToEdge}
          style={styles.edge}
        />
      )
    return (
      <Chip
        icon='skip-next'
        label={t('match.timeline.end')}
        aria-label={t('match.timeline.toEnd')}
        disabled={!playhead}
        onPress={view.goToEdge}
        style={styles.edge}
      />
    )
  }

  return (
    <View style={styles.timeline}>
      {problem && (
        <Text
          role='alert'
          variant='subtext'
          style={styles.problem}
        >
          {t(`match.timeline.${problem}`)}
        </Text>
      )}
      <View style={styles.controls}>
        {mainButton()}
        <Slider
          track={track}
          share={thumbShare(replay, track, game)}
          valueText={
            game.status === 'draft'
              ? t('common.phase.draft')
              : formatClock(game.clockSec)
          }
          events={events}
          onSeek={(share) =>
            share === 1
              ? view.pickGame(game.number)
              : seek(spotAtShare(track, share), playhead?.isPlaying)
          }
        />
        {playhead?.isPlaying && (
          <Chip
            label={t('match.timeline.speed', { speed })}
            aria-label={t('match.timeline.speedLabel', { speed })}
            onPress={() =>
              replay.setSpeed(SPEEDS[SPEEDS.indexOf(speed) + 1] ?? 1)
            }
          />
        )}
        {edgeButton()}
      </View>
    </View>
  )
}
