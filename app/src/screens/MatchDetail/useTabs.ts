import union from 'lodash/union'
import { useState } from 'react'
import type { MatchTab } from '../../functions/matchLayout'

interface TabChoice {
  tab: MatchTab
  /** The one on show, and those that wait hidden. */
  drawn: MatchTab[]
  choose(tab: MatchTab): void
}

/**
 * Tabs that the fan has not opened are drawn ahead in idle time, but not during a drag:
 * each step would throw that work away and start it again.
 */
export function useTabs(tabs: MatchTab[], isDragging: boolean): TabChoice {
  const [latestFirst, setOpened] = useState<MatchTab[]>(['scoreboard'])
  const tab = (tabs.find((page) => page === latestFirst[0]) ??
    tabs[0]) as MatchTab
  return {
    tab,
    drawn: tabs.filter(
      (page) => !isDragging || page === tab || latestFirst.includes(page),
    ),
    choose: (chosen) => setOpened(union([chosen, tab], latestFirst)),
  }
}
