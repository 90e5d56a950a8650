import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs'
import uniqBy from 'lodash/uniqBy'
import { useState, type ReactNode } from 'react'
import { MatchSections } from '../../components/generic/MatchSections'
import { QueryNotice } from '../../components/generic/QueryNotice'
import { Box } from '../../components/ui/Box'
import { Notice } from '../../components/ui/Notice'
import { Screen } from '../../components/ui/Screen'
import { Segmented } from '../../components/ui/Segmented'
import { matchDays } from '../../functions/matchDays'
import { useDaySections } from '../../hooks/useDaySections'
import { useMatchPages, type Segment } from '../../hooks/useMatchPages'
import { useStrings } from '../../hooks/useStrings'
import type { TabParams } from '../../routes/params'
import { styles } from './styles'

const SEGMENTS: Segment[] = ['upcoming', 'recent']

export function ScheduleScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParams, 'schedule'>): ReactNode {
  const t = useStrings()
  // A link can hold any text here.
  const segment = route.params?.segment === 'recent' ? 'recent' : 'upcoming'
  const choose = (chosen: Segment): void =>
    navigation.setParams({ segment: chosen })
  const query = useMatchPages(segment)
  const [isPulled, setIsPulled] = useState(false)

  // A match that is moved between two requests can be on both pages.
  const matches = uniqBy(
    query.data?.pages.flatMap((page) => page.matches),
    'id',
  )
  const sections = useDaySections(matchDays(matches))

  const loadMore = (): void =>
    void query.fetchNextPage({ cancelRefetch: false })
  const refresh = (): void => {
    setIsPulled(true)
    void query.refetch().finally(() => setIsPulled(false))
  }

  return (
    <Screen
      title={t('common.tabs.schedule')}
      updatedAt={query.dataUpdatedAt}
    >
      <Box style={styles.segments}>
        <Segmented
          options={SEGMENTS.map((value) => ({
            value,
            label: t(`browse.schedule.${value}`),
          }))}
          value={segment}
          onChange={choose}
        />
      </Box>
      <MatchSections
        key={segment}
        sections={sections}
        refreshing={isPulled && query.isFetching}
        onRefresh={refresh}
        onEndReached={
          query.hasNextPage && !query.isFetching && !query.isError
            ? loadMore
            : undefined
        }
        ListFooterComponent={
          query.hasNextPage ? (
            <QueryNotice query={{ error: query.error, refetch: loadMore }} />
          ) : null
        }
        ListEmptyComponent={
          query.data ? (
            <Notice
              icon='event-busy'
              message={t(`browse.schedule.none.${segment}`)}
              action={{
                label: t(`browse.schedule.other.${segment}`),
                onPress: () =>
                  choose(segment === 'recent' ? 'upcoming' : 'recent'),
              }}
            />
          ) : (
            <QueryNotice query={query} />
          )
        }
      />
    </Screen>
  )
}
