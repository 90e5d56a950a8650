import type { ReactNode } from 'react'
import { ScrollView, type ScrollViewProps } from 'react-native'

export type ScrollProps = Pick<
  ScrollViewProps,
  'style' | 'contentContainerStyle' | 'horizontal' | 'children'
>

/** A ScrollView that nothing listens to, which makes it far cheaper on the web. A row has no scroll bar. */
export function Scroll(props: ScrollProps): ReactNode {
  return (
    <ScrollView
      showsHorizontalScrollIndicator={false}
      {...props}
    />
  )
}
