import { SIDES, type Side } from '@lmt/core/model/series'
import { Fragment, type ReactNode } from 'react'
import { useStrings } from '../../../hooks/useStrings'
import type { TeamNames } from '../../../hooks/useTeamNames'
import { theme } from '../../../themes'
import { HeroIcon } from '../../items/HeroIcon'
import { Box } from '../../ui/Box'
import { Text } from '../../ui/Text'
import { styles } from './styles'

interface Props {
  heroIds: Record<Side, number[]>
  teams: TeamNames
}

/** Who fell in a fight, on one line however it grows, so that the row keeps its height. */
export function Victims({ heroIds, teams }: Props): ReactNode {
  const t = useStrings()
  const sides = SIDES.filter((side) => heroIds[side].length > 0)
  return (
    <Box
      collapsable
      style={styles.victims}
    >
      {sides.map((side, index) => (
        <Fragment key={side}>
          <Text
            bold
            dense
            variant='caption'
            color={theme[side]}
            style={[styles.tally, index > 0 && styles.secondTally]}
          >
            {t('match.log.losses', {
              team: teams[side].short,
              total: heroIds[side].length,
            })}
          </Text>
          {[...new Set(heroIds[side])].map((heroId) => (
            <HeroIcon
              key={heroId}
              heroId={heroId}
              size={18}
            />
          ))}
        </Fragment>
      ))}
    </Box>
  )
}
