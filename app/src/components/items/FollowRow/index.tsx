import { useNavigation } from '@react-navigation/native'
import { useRef, type ReactNode } from 'react'
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable'
import { useAccent } from '../../../hooks/useAccent'
import { useFollows } from '../../../hooks/useFollows'
import { useStrings } from '../../../hooks/useStrings'
import type { Follow } from '../../../services/follows/ledger'
import { theme } from '../../../themes'
import { TeamLogo } from '../../generic/TeamLogo'
import { Box } from '../../ui/Box'
import { Icon } from '../../ui/Icon'
import { IconButton } from '../../ui/IconButton'
import { Text } from '../../ui/Text'
import { Toggle } from '../../ui/Toggle'
import { SearchRow } from '../SearchRow'
import { styles, UNFOLLOW_AFTER } from './styles'

/** A swipe to the left unfollows, and so does the star. */
export function FollowRow({ follow }: { follow: Follow }): ReactNode {
  const t = useStrings()
  const accent = useAccent()
  const navigation = useNavigation()
  const { unfollow, setNotify } = useFollows()
  // In a browser, letting go of a dragged row also presses it.
  const isDragged = useRef(false)
  const { targetType, targetId: id, name, tag = '', logoUrl = null } = follow

  function open(): void {
    if (isDragged.current) return
    if (targetType === 'team') navigation.navigate('team', { teamId: id })
    else navigation.navigate('league', { leagueId: id })
  }

  return (
    <Swipeable
      containerStyle={styles.swipe}
      rightThreshold={UNFOLLOW_AFTER}
      onSwipeableOpenStartDrag={() => (isDragged.current = true)}
      onSwipeableClose={() => (isDragged.current = false)}
      onSwipeableOpen={() => unfollow(follow)}
      renderRightActions={() => (
        <Box
          aria-hidden
          style={styles.behind}
        >
          <Text
            bold
            color={theme.onColor}
          >
            {t('alerts.unfollow')}
          </Text>
        </Box>
      )}
    >
      <SearchRow
        emblem={
          targetType === 'team' ? (
            <TeamLogo team={{ id, name, tag, logoUrl, region: '' }} />
          ) : (
            <Icon
              name='emoji-events'
              size={32}
              color={theme.gold}
            />
          )
        }
        name={name}
        facts={undefined}
        onPress={open}
        star={
          <>
            <Toggle
              label={t('alerts.notifyName', { name })}
              value={follow.notify}
              onChange={(notify) => setNotify(follow, notify)}
            />
            <IconButton
              icon='star'
              color={accent}
              label={t('alerts.unfollowName', { name })}
              onPress={() => unfollow(follow)}
            />
          </>
        }
      />
    </Swipeable>
  )
}
