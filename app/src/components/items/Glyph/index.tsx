import type { ReactNode } from 'react'
import type { ViewStyle } from 'react-native'
import { glyphPaths } from '../../../generated/glyphs'
import { Path, Svg } from '../../ui/Vector'

interface Props {
  name: string
  size: number
  color: string
  style?: Pick<ViewStyle, 'backgroundColor' | 'borderRadius'>
}

export function Glyph({ name, size, color, style }: Props): ReactNode {
  return (
    <Svg
      width={size}
      height={size}
      viewBox='-32 -32 576 576'
      style={style}
    >
      <Path
        d={glyphPaths[name] ?? ''}
        fill={color}
      />
    </Svg>
  )
}
