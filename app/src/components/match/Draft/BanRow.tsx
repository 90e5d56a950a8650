import type { DraftBoard } from '@lmt/core/game/draft'
import clamp from 'lodash/clamp'
import groupBy from 'lodash/groupBy'
import { Fragment, type ReactNode } from 'react'
import { useWindowDimensions } from 'react-native'
import { useStrings } from '../../../hooks/useStrings'
import type { TeamNames } from '../../../hooks/useTeamNames'
import { theme } from '../../../themes'
import { Box } from '../../ui/Box'
import { Icon } from '../../ui/Icon'
import { Scroll } from '../../ui/Scroll'
import { Text } from '../../ui/Text'
import { Slot } from './Slot'
import { styles } from './styles'

/** Below this a hero is hard to tell, so the row scrolls instead. */
const SMALLEST = 22
const LARGEST = 32
const SIGN = 14
const DIVIDER = 5

interface Props {
  board: DraftBoard
  teams: TeamNames
  width: number
}

/** Every ban on one row that never wraps, grouped by phase, or by side where the order was not seen. */
export function BanRow({
  board: { bans, isOrdered },
  teams,
  width,
}: Props): ReactNode {
  const t = useStrings()
  const { fontScale } = useWindowDimensions()
  const groups = Object.values(groupBy(bans, isOrdered ? 'phase' : 'side'))
  const room = width - SIGN - 2 - DIVIDER * (groups.length - 1)
  const size =
    clamp(Math.floor(room / bans.length) - 1, SMALLEST, LARGEST) *
    Math.max(fontScale, 1)
  return (
    <Box
      role='group'
      aria-label={t('match.draft.bans')}
      style={styles.banRow}
    >
      <Icon
        name='block'
        size={SIGN}
        color={theme.subtext}
      />
      {bans.length === 0 ? (
        <Text
          variant='subtext'
          style={styles.noBans}
        >
          {t('match.draft.noBans')}
        </Text>
      ) : (
        <Scroll
          horizontal

          contentContainerStyle={styles.bans}
        >
          {groups.map((group, index) => (
            <Fragment key={index}>
              {index > 0 && <Box style={styles.divider} />}
              <Box style={styles.group}>
                {group.map((slot, place) => (
                  <Slot
                    key={place}
                    slot={slot}
                    size={size}
                    teams={teams}
                  />
                ))}
              </Box>
            </Fragment>
          ))}
        </Scroll>
      )}
    </Box>
  )
}
