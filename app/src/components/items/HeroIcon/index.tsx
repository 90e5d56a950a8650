import { NO_HERO } from '@lmt/core/model/game'
import { memo, type ReactNode } from 'react'
import { heroIcons } from '../../../generated/heroIcons'
import { Box } from '../../ui/Box'
import { Picture } from '../Picture'
import { UnknownIcon } from '../UnknownIcon'
import { styles } from './styles'

const DIMMED = 0.3

interface Props {
  heroId: number
  size: number
  dimmed?: boolean
}

export const HeroIcon = memo(function HeroIcon({
  heroId,
  size,
  dimmed = false,
}: Props): ReactNode {
  const source = heroIcons[heroId]
  if (heroId === NO_HERO)
    return <Box style={[styles.empty, { width: size, height: size }]} />
  if (!source)
    return (
      <UnknownIcon
        id={heroId}
        size={size}
      />
    )
  return (
    <Picture
      source={source}
      size={size}
      opacity={dimmed ? DIMMED : 1}
    />
  )
})
