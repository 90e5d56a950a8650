import { MAX_FOLLOWS, type TargetType } from '@lmt/core/model/follow'
import type { League, Team } from '@lmt/core/model/series'
import { useState, type ReactNode } from 'react'
import { useAccent } from '../../../hooks/useAccent'
import { useFollows } from '../../../hooks/useFollows'
import { useStrings } from '../../../hooks/useStrings'
import { theme } from '../../../themes'
import { IconButton } from '../../ui/IconButton'
import { Text } from '../../ui/Text'

interface Props {
  targetType: TargetType
  target: League | Team
}

export function FollowStar({ targetType, target }: Props): ReactNode {
  const t = useStrings()
  const accent = useAccent()
  const { follows, isFollowing, follow, unfollow } = useFollows()
  const [wasRefused, setWasRefused] = useState(false)
  const { id: targetId, name } = target

  if (isFollowing(targetType, targetId)) {
    return (
      <IconButton
        icon='star'
        color={accent}
        label={t('alerts.unfollowName', { name })}
        onPress={() => unfollow({ targetType, targetId })}
      />
    )
  }
  if (wasRefused && follows.length >= MAX_FOLLOWS) {
    return (
      <Text
        role='alert'
        variant='subtext'
        color={theme.gold}
      >
        {t('alerts.full', { limit: MAX_FOLLOWS })}
      </Text>
    )
  }
  return (
    <IconButton
      icon='star-border'
      color={theme.subtext}
      label={t('alerts.followName', { name })}
      onPress={() => setWasRefused(!follow(targetType, target))}
    />
  )
}
