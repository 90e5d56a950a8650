import type { ReactNode } from 'react'
import type { Session } from '../../../functions/cast/session'
import { useTrouble } from '../../../hooks/player/useTrouble'
import { useStrings } from '../../../hooks/useStrings'
import { theme } from '../../../themes'
import { Box } from '../../ui/Box'
import { Text } from '../../ui/Text'
import { styles } from './styles'

interface Props {
  session: Session
  title: string
  details: string[]
}

/** The two lines of a small player. Any trouble takes the place of the details. */
export function CastCaption({ session, title, details }: Props): ReactNode {
  const t = useStrings()
  const trouble = useTrouble(session)
  return (
    <Box style={styles.caption}>
      <Text
        bold
        dense
        numberOfLines={1}
      >
        {title}
      </Text>
      <Text
        dense
        variant='subtext'
        aria-live={trouble ? 'polite' : 'off'}
        color={trouble ? theme.gold : undefined}
        numberOfLines={trouble ? 2 : 1}
        style={styles.details}
      >
        {trouble ? t(`streams.trouble.${trouble}`) : details.join(' · ')}
      </Text>
    </Box>
  )
}
