import type { ReactNode } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import { pause, reload, resume } from '../../../functions/cast/changes'
import { isOver, type Session } from '../../../functions/cast/session'
import { usePlayer } from '../../../hooks/usePlayer'
import { useStrings } from '../../../hooks/useStrings'
import { IconButton } from '../../ui/IconButton'

interface Props {
  session: Session
  style?: StyleProp<ViewStyle>
}

export function PlayButton({ session, style }: Props): ReactNode {
  const t = useStrings()
  const { change } = usePlayer()
  const [icon, label, action] = isOver(session)
    ? (['refresh', t('common.retry'), reload] as const)
    : session.pausedAt
      ? (['play-arrow', t('streams.player.play'), resume] as const)
      : (['pause', t('streams.player.pause'), pause] as const)
  return (
    <IconButton
      icon={icon}
      label={label}
      style={style}
      onPress={() => change(action)}
    />
  )
}
