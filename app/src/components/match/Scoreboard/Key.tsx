import { memo, type ReactNode } from 'react'
import { useStrings } from '../../../hooks/useStrings'
import { theme } from '../../../themes'
import { Box } from '../../ui/Box'
import { Icon } from '../../ui/Icon'
import { Text } from '../../ui/Text'
import { styles } from './styles'

/** What the marks on the rows mean. */
export const Key = memo(function Key(): ReactNode {
  const t = useStrings()
  const entry = (mark: ReactNode, label: string): ReactNode => (
    <Box style={styles.keyEntry}>
      {mark}
      <Text variant='caption'>{label}</Text>
    </Box>
  )
  return (
    <Box
      aria-hidden
      style={styles.key}
    >
      {entry(
        <Box style={[styles.ultimate, styles.inKey]} />,
        t('match.scoreboard.ultimateReady'),
      )}
      {entry(
        <Icon
          name='autorenew'
          size={12}
          color={theme.gold}
        />,
        t('match.scoreboard.goldKey'),
      )}
      {entry(
        <Icon
          name='shield'
          size={12}
          color={theme.gold}
        />,
        t('match.scoreboard.hasAegis'),
      )}
    </Box>
  )
})
