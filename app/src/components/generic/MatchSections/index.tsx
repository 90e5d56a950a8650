import type { MatchView } from '@lmt/core/api/matches'
import type { ReactNode } from 'react'
import { SectionList, type SectionListProps } from 'react-native'
import { isFollowedMatch } from '../../../functions/followedMatch'
import { useFollows } from '../../../hooks/useFollows'
import { MatchCard } from '../../cards/MatchCard'
import { LIST_WINDOW, listContent } from '../../ui/Screen/styles'
import { SectionTitle } from '../SectionTitle'

export interface MatchSection {
  key: string
  title: string
  data: MatchView[]
}

interface Props extends SectionListProps<MatchView, MatchSection> {
  /** For sections that are not days. */
  showsDay?: boolean
}

/** Match cards under titles that stay in view. A section with no matches is left out. */
export function MatchSections({
  sections,
  showsDay,
  ...props
}: Props): ReactNode {
  const { isFollowing } = useFollows()
  return (
    <SectionList
      sections={sections.filter(({ data }) => data.length > 0)}
      renderSectionHeader={({ section }) => (
        <SectionTitle title={section.title} />
      )}
      renderItem={({ item }) => (
        <MatchCard
          match={item}
          isFollowed={isFollowedMatch(item, isFollowing)}
          showsDay={showsDay}
        />
      )}
      stickySectionHeadersEnabled
      windowSize={LIST_WINDOW}
      contentContainerStyle={listContent}
      {...props}
    />
  )
}
