import type { ReactNode } from 'react'
import { Image } from 'react-native'

export interface PictureProps {
  /** A bundled image. */
  source: number
  size: number
  opacity: number
}

export function Picture({ source, size, opacity }: PictureProps): ReactNode {
  return (
    <Image
      source={source}
      alt=''
      fadeDuration={0}
      style={{ width: size, height: size, opacity }}
    />
  )
}
