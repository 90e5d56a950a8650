import type { ReactNode } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { glyphPaths } from '../../../generated/glyphs'

interface Props {
  name: string
  size: number
  color: string
  style?: StyleProp<ViewStyle>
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
