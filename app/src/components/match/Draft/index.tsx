import { draftBoard, TEAM_SIZE } from '@lmt/core/game/draft'
import type { GameDetail } from '@lmt/core/model/game'
import type { Side } from '@lmt/core/model/series'
import { memo, type ReactNode } from 'react'
import { useStrings } from '../../../hooks/useStrings'
import type { TeamNames } from '../../../hooks/useTeamNames'
import { theme } from '../../../themes'
import { Box } from '../../ui/Box'
import { Text } from '../../ui/Text'
import { BanRow } from './BanRow'
import { Slot } from './Slot'
import { styles } from './styles'

const LARGEST_PICK = 40
const TURN_WIDTH = 50

interface Props extends Pick<GameDetail, 'draft' | 'firstToDraft'> {
  isDrafting: boolean
  showsPicks: boolean
  teams: TeamNames
  width: number
}

export const Draft = memo(function Draft({
  draft,
  firstToDraft,
  isDrafting,
  showsPicks,
  teams,
  width,
}: Props): ReactNode {
  const t = useStrings()
  const board = draftBoard({ draft, firstToDraft }, isDrafting)
  const { turn } = board
  const size = Math.min(
    Math.floor((width - TURN_WIDTH) / (2 * TEAM_SIZE)) - 1,
    LARGEST_PICK,
  )
  const picksOf = (side: Side): ReactNode =>
    board.picks[side].map((slot, place) => (
      <Slot
        key={place}
        slot={slot}
        size={size}
        teams={teams}
      />
    ))
  return (
    <>
      {/* While the draft is on, its picks are the match: they never fold away. */}
      {(showsPicks || isDrafting) && (
        <Box style={styles.picks}>
          {picksOf('radiant')}
          <Box
            aria-live='polite'
            style={styles.turn}
          >
            {turn && (
              <>
                <Text
                  bold
                  dense
                  variant='caption'
                  numberOfLines={1}
                  color={theme[turn.side]}
                >
                  {teams[turn.side].short}
                </Text>
                <Text
                  dense
                  variant='caption'
                  numberOfLines={1}
                >
                  {t(turn.isPick ? 'match.draft.toPick' : 'match.draft.toBan')}
                </Text>
              </>
            )}
          </Box>
          {picksOf('dire')}
        </Box>
      )}
      <BanRow
        board={board}
        teams={teams}
        width={width}
      />
    </>
  )
})
