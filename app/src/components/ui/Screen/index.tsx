import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useNavigation } from '@react-navigation/native'
import { use, type ReactNode } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStrings } from '../../../hooks/useStrings'
import { OfflineBar } from '../../generic/OfflineBar'
import { Box } from '../Box'
import { IconButton } from '../IconButton'
import { Text } from '../Text'
import { styles } from './styles'

interface Props {
  title: string
  subtitle?: string
  /** For a screen that was pushed: it has a back button. */
  pushed?: boolean
  /** The title bar spans the screen instead of the list column. */
  wide?: boolean
  /** At the right end of the title bar. */
  actions?: ReactNode
  /** When the data on show was fetched, for the offline bar. */
  updatedAt?: number
  children?: ReactNode
}

export function Screen({
  title,
  subtitle,
  pushed = false,
  wide = false,
  actions,
  updatedAt,
  children,
}: Props): ReactNode {
  const t = useStrings()
  const navigation = useNavigation()
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined
  const insets = useSafeAreaInsets()
  const clearance = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    // A tab bar already keeps clear of the home bar.
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  }
  return (
    <Box style={[styles.screen, clearance]}>
      <Box
        style={[
          styles.bar,
          pushed && styles.barWithBack,
          !wide && styles.column,
        ]}
      >
        {pushed && (
          <IconButton
            icon='arrow-back'
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
        <Box style={styles.titles}>
          <Text
            role='heading'
            variant={pushed ? 'strong' : 'title'}
            numberOfLines={1}
          >
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text
              variant='subtext'
              numberOfLines={1}
            >
              {subtitle}
            </Text>
          )}
        </Box>
        {actions}
      </Box>
      <OfflineBar updatedAt={updatedAt} />
      {children}
    </Box>
  )
}
