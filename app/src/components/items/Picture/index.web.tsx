import type { ReactNode } from 'react'
import type { PictureProps } from './index'

/** The web's `Image` loads its file again and draws twice more each time that it mounts, so icons would blink. */
export function Picture({ source, size, opacity }: PictureProps): ReactNode {
  // On the web, a bundled image is its address.
  const { uri } = source as unknown as { uri: string }
  return (
    <img
      src={uri}
      alt=''
      width={size}
      height={size}
      draggable={false}
      style={{ opacity }}
    />
  )
}
