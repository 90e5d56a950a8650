import { MAX_FOLLOWS } from '@lmt/core/model/follow'
import type { League } from '@lmt/core/model/series'
import type { ReactNode } from 'react'
import { Chip } from '../../components/ui/Chip'
import { useFollows } from '../../hooks/useFollows'
import { useStrings } from '../../hooks/useStrings'

export function FollowEvent({ league }: { league: League }): ReactNode {
  const t = useStrings()
  const { follows, isFollowing, follow, unfollow } = useFollows()
  if (isFollowing('league', league.id))
    return (
      <Chip
        icon='star'
        label={t('browse.event.following')}
        onPress={() => unfollow({ targetType: 'league', targetId: league.id })}
      />
    )
  const isFull = follows.length >= MAX_FOLLOWS
  return (
    <Chip
      filled
      icon='star-border'
      label={
        isFull
          ? t('alerts.full', { limit: MAX_FOLLOWS })
          : t('browse.event.follow')
      }
      disabled={isFull}
      onPress={() => follow('league', league)}
    />
  )
}
