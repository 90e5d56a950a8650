import type { FeaturedReply } from '@lmt/core/api/matches'
import type { ReactNode } from 'react'
import { useWindowDimensions } from 'react-native'
import { MatchSections } from '../../components/generic/MatchSections'
import { Box } from '../../components/ui/Box'
import { Notice } from '../../components/ui/Notice'
import { listContent } from '../../components/ui/Screen/styles'
import { Scroll } from '../../components/ui/Scroll'
import { matchDays, todayFirst } from '../../functions/matchDays'
import { useDaySections } from '../../hooks/useDaySections'
import { useStrings } from '../../hooks/useStrings'
import { serverNow } from '../../services/serverClock'
import { COLUMN_WIDTH } from '../../themes'
import { FollowEvent } from './FollowEvent'
import { Standings } from './Standings'
import { styles } from './styles'

/** The tables sit above the matches on a phone, and beside them where there is room. */
export function Coverage({
  league,
  groups,
  matches,
}: NonNullable<FeaturedReply['event']>): ReactNode {
  const t = useStrings()
  const isBeside =
    useWindowDimensions().width > COLUMN_WIDTH && groups.length > 0
  const sections = useDaySections(todayFirst(matchDays(matches), serverNow()))

  const overview = (
    <Box style={styles.overview}>
      <FollowEvent league={league} />
      {groups.length > 0 && <Standings groups={groups} />}
    </Box>
  )
  return (
    <Box style={styles.panes}>
      {isBeside && (
        <Scroll
          style={styles.pane}
          contentContainerStyle={listContent}
        >
          {overview}
        </Scroll>
      )}
      <MatchSections
        style={styles.pane}
        sections={sections}
        ListHeaderComponent={isBeside ? null : overview}
        ListEmptyComponent={
          <Notice
            icon='event-busy'
            message={t('browse.event.noMatches')}
          />
        }
      />
    </Box>
  )
}
