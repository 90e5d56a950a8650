import { Activity, memo, type ReactNode } from 'react'

interface Props {
  isShown: boolean
  children: ReactNode
}

/**
 * A tab that is drawn once in idle time and then kept, so that switching to it is quick and it
 * remembers where it was. While hidden it ignores new data, which costs nothing until it shows.
 */
export const TabPage = memo(
  function TabPage({ isShown, children }: Props): ReactNode {
    return <Activity mode={isShown ? 'visible' : 'hidden'}>{children}</Activity>
  },
  (before, after) => !before.isShown && !after.isShown,
)
