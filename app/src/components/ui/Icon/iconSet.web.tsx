import { loadAsync } from 'expo-font'
import { createStyler } from '../web/styler'
import type { IconSet } from './iconSet'

export function iconSet<Name extends string>(
  family: string,
  codes: Record<Name, number>,
  font: number,
): IconSet<Name> {
  const styled = createStyler('icon', { fontFamily: family })
  return {
    load: () => loadAsync(family, font),
    Letter: ({ name, size, color, style }) => (
      <span
        aria-hidden
        className={styled(style).className}
        style={{ fontSize: size, color }}
      >
        {String.fromCodePoint(codes[name])}
      </span>
    ),
  }
}
