import type { DraftSlot } from '@lmt/core/game/draft'
import { NO_HERO } from '@lmt/core/model/game'
import type { ReactNode } from 'react'
import { heroName } from '../../../functions/gameNames'
import { useStrings } from '../../../hooks/useStrings'
import type { TeamNames } from '../../../hooks/useTeamNames'
import { theme } from '../../../themes'
import { HeroIcon } from '../../items/HeroIcon'
import { Box } from '../../ui/Box'
import { Named } from '../../ui/Caption'
import { styles } from './styles'

interface Props {
  slot: DraftSlot
  size: number
  teams: TeamNames
}

export function Slot({
  slot: { heroId, side, isPick, order, phase, isNext },
  size,
  teams,
}: Props): ReactNode {
  const t = useStrings()
  const kind = isPick ? 'pick' : 'ban'
  const team = teams[side].name
  const step =
    heroId === null
      ? t(`match.draft.${kind}ToCome`, { team })
      : t(`match.draft.${kind}`, { team, hero: heroName(t, heroId) })
  return (
    <Named
      name={
        order === null
          ? step
          : t('match.draft.order', { step, number: order + 1, phase })
      }
      hitSlop={{ top: 6, bottom: 6 }}
      style={[styles.slot, !isPick && [styles.ban, styles[side]]]}
    >
      <HeroIcon
        heroId={heroId ?? NO_HERO}
        size={size}
      />
      {isNext && (
        <Box
          style={[
            styles.next,
            { width: size, height: size, borderColor: theme[side] },
          ]}
        />
      )}
    </Named>
  )
}
