import { useIsFocused } from '@react-navigation/native'
import { useLayoutEffect, type ReactNode } from 'react'
import { usePlayerLayout } from '../../../hooks/usePlayer'
import { isAtMatch } from '../../../services/videoRoom'
import { VideoRoom } from '../VideoRoom'

/** The room that a match's screen leaves for its cast's video, expanded or docked. */
export function PlayerSlot({ matchId }: { matchId: string }): ReactNode {
  const layout = usePlayerLayout(matchId)
  const isInUse = useIsFocused() && layout !== 'none'
  useLayoutEffect(() => {
    if (!isInUse) return
    isAtMatch.set(true)
    return () => isAtMatch.set(false)
  }, [isInUse])
  if (layout === 'none') return null
  return (
    <VideoRoom
      isDocked={layout === 'docked'}
      isInUse={isInUse}
    />
  )
}
