import { TARGET_TYPES } from '@lmt/core/model/follow'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { SectionList } from 'react-native'
import { SectionTitle } from '../../components/generic/SectionTitle'
import { FollowRow } from '../../components/items/FollowRow'
import { Box } from '../../components/ui/Box'
import { Notice } from '../../components/ui/Notice'
import { Screen } from '../../components/ui/Screen'
import { listContent } from '../../components/ui/Screen/styles'
import { Text } from '../../components/ui/Text'
import { useFollows } from '../../hooks/useFollows'
import { useStrings } from '../../hooks/useStrings'
import { keyOf } from '../../services/follows/ledger'
import { theme } from '../../themes'
import { FollowWarnings } from './FollowWarnings'
import { styles } from './styles'

export function FollowingScreen(): ReactNode {
  const t = useStrings()
  const navigation = useNavigation()
  const { follows, storage, isPendingSync } = useFollows()

  const sections = TARGET_TYPES.map((key) => ({
    key,
    data: follows.filter(({ targetType }) => targetType === key),
  })).filter(({ data }) => data.length > 0)
  const search = {
    label: t('alerts.find'),
    onPress: () => navigation.navigate('tabs', { screen: 'search' }),
  }

  return (
    <Screen
      title={t('common.tabs.following')}
      actions={
        isPendingSync && (
          <Text
            role='status'
            variant='subtext'
            color={theme.gold}
            style={styles.note}
          >
            {t('alerts.pendingSync')}
          </Text>
        )
      }
    >
      <SectionList
        sections={sections}
        keyExtractor={keyOf}
        renderItem={({ item }) => <FollowRow follow={item} />}
        renderSectionHeader={({ section }) => (
          <Box style={styles.section}>
            <SectionTitle title={t(`alerts.section.${section.key}`)} />
            <Text
              aria-hidden
              variant='subtext'
            >
              {t('alerts.section.alerts')}
            </Text>
          </Box>
        )}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={FollowWarnings}
        ListHeaderComponentStyle={styles.warnings}
        ListEmptyComponent={
          storage === 'loading' ? (
            <Notice message={t('common.loading')} />
          ) : (
            <Notice
              icon='star-border'
              message={t('alerts.empty')}
              action={search}
            />
          )
        }
        contentContainerStyle={listContent}
      />
    </Screen>
  )
}
