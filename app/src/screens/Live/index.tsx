import { matchView } from '@lmt/core/views/match'
import { useNavigation } from '@react-navigation/native'
import { useState, type ReactNode } from 'react'
import { FlatList } from 'react-native'
import { FeaturedBanner } from '../../components/cards/FeaturedBanner'
import { MatchCard } from '../../components/cards/MatchCard'
import { QueryNotice } from '../../components/generic/QueryNotice'
import { Card } from '../../components/ui/Card'
import { Icon } from '../../components/ui/Icon'
import { Notice } from '../../components/ui/Notice'
import { Screen } from '../../components/ui/Screen'
import { LIST_WINDOW, listContent } from '../../components/ui/Screen/styles'
import { Tag } from '../../components/ui/Tag'
import { Text } from '../../components/ui/Text'
import { Touchable } from '../../components/ui/Touchable'
import { orderLiveMatches, type LiveRow } from '../../functions/liveOrder'
import { useFollows } from '../../hooks/useFollows'
import { useLiveList } from '../../hooks/useLiveList'
import { useStrings } from '../../hooks/useStrings'
import { theme } from '../../themes'
import { styles } from './styles'

const FOLD = 'fold'

export function LiveScreen(): ReactNode {
  const t = useStrings()
  const navigation = useNavigation()
  const query = useLiveList()
  const { isFollowing } = useFollows()
  const [showsAmateur, setShowsAmateur] = useState(false)

  const list = query.data?.value
  const { main, amateur } = orderLiveMatches(list?.matches ?? [], isFollowing)
  const rows: (LiveRow | typeof FOLD)[] =
    amateur.length > 0
      ? [...main, FOLD, ...(showsAmateur ? amateur : [])]
      : main

  const fold = (
    <Touchable
      aria-expanded={showsAmateur}
      onPress={() => setShowsAmateur(!showsAmateur)}
    >
      <Card style={styles.fold}>
        <Text
          bold
          color={theme.figure}
        >
          {t('live.amateur', { total: amateur.length })}
        </Text>
        <Icon
          name={showsAmateur ? 'expand-less' : 'expand-more'}
          color={theme.subtext}
        />
      </Card>
    </Touchable>
  )
  const seeUpcoming = {
    label: t('live.seeUpcoming'),
    onPress: () =>
      navigation.navigate('tabs', {
        screen: 'schedule',
        params: { segment: 'upcoming' },
      }),
  }

  return (
    <Screen
      title={t('common.tabs.live')}
      actions={
        list?.isDemo && (
          <Tag
            label={t('live.demo')}
            color={theme.gold}
          />
        )
      }
      updatedAt={query.dataUpdatedAt}
    >
      <FlatList
        testID='live-list'
        data={rows}
        keyExtractor={(row) => (row === FOLD ? FOLD : row.series.id)}
        renderItem={({ item }) =>
          item === FOLD ? (
            fold
          ) : (
            <MatchCard
              match={matchView(item.series, item.viewers)}
              isFollowed={item.isFollowed}
            />
          )
        }
        ListHeaderComponent={
          list?.featured ? <FeaturedBanner league={list.featured} /> : null
        }
        ListEmptyComponent={
          list ? (
            <Notice
              icon='sensors-off'
              message={t('live.empty')}
              action={seeUpcoming}
            />
          ) : (
            <QueryNotice query={query} />
          )
        }
        windowSize={LIST_WINDOW}
        contentContainerStyle={listContent}
      />
    </Screen>
  )
}
