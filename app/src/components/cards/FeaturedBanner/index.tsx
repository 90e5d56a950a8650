import type { League } from '@lmt/core/model/series'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { faded } from '../../../colors'
import { useAccent } from '../../../hooks/useAccent'
import { useStrings } from '../../../hooks/useStrings'
import { theme } from '../../../themes'
import { Box } from '../../ui/Box'
import { Card } from '../../ui/Card'
import { Icon } from '../../ui/Icon'
import { Tag } from '../../ui/Tag'
import { Text } from '../../ui/Text'
import { Touchable } from '../../ui/Touchable'
import { styles } from './styles'

export function FeaturedBanner({ league }: { league: League }): ReactNode {
  const t = useStrings()
  const accent = useAccent()
  const navigation = useNavigation()
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('tabs', {
          screen: 'live',
          params: { screen: 'event' },
        })
      }
    >
      <Card style={[styles.banner, { backgroundColor: faded(accent, 0.16) }]}>
        <Icon
          name='emoji-events'
          size={36}
          color={accent}
        />
        <Box style={styles.titles}>
          <Tag
            label={t('live.featured')}
            color={theme.figure}
          />
          <Text
            variant='strong'
            numberOfLines={2}
          >
            {league.name}
          </Text>
        </Box>
        <Icon
          name='chevron-right'
          color={theme.subtext}
        />
      </Card>
    </Touchable>
  )
}
