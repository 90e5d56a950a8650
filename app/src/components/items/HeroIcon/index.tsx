import { NO_HERO } from '@lmt/core/model/game'
import { memo, type ReactNode } from 'react'
import { Image, View } from 'react-native'
import { heroIcons } from '../../../generated/heroIcons'
import { UnknownIcon } from '../UnknownIcon'
import { styles } from './styles'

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
  const box = { width: size, height: size }
  const source = heroIcons[heroId]
  if (heroId === NO_HERO) return <View style={[styles.empty, box]} />
  if (!source)
    return (
      <UnknownIcon
        id={heroId}
        size={size}
      />
    )
  return (
    <Image
      source={source}
      defaultSource={source}
      alt=''
      fadeDuration={0}
      style={[box, dimmed && styles.dimmed]}
    />
  )
})
