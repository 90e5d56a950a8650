import { playerKey } from '@lmt/core/game/playerKey'
import { AEGIS_ID } from '@lmt/core/catalogue/items'
import type { Player } from '@lmt/core/model/game'
import clamp from 'lodash/clamp'
import { memo, type ReactNode } from 'react'
import { playerName } from '../../../functions/gameNames'
import { STATS, type Sort } from '../../../functions/scoreboardSort'
import type { Format } from '../../../hooks/useFormat'
import type { Beat } from '../../../hooks/useMoment'
import { useStrings } from '../../../hooks/useStrings'
import { theme } from '../../../themes'
import { ItemIcon } from '../../items/ItemIcon'
import { Box } from '../../ui/Box'
import { Icon } from '../../ui/Icon'
import { Text } from '../../ui/Text'
import { Touchable } from '../../ui/Touchable'
import { cellsFor, STAT_COLORS } from './cells'
import { Portrait } from './Portrait'
import { rowLabel } from './rowLabel'
import { styles } from './styles'

interface Props {
  format: Format
  player: Player
  sorted: Sort['column']
  /** The whole row's for the highest value in the sorted column. */
  barWidth: number
  canBuyBack: boolean
  /** False for a finished game, whose timers mean nothing. */
  isLive: boolean
  /** For the respawn countdown. */
  beat: Beat | null
  width: number
  onOpen(playerKey: string): void
}

const Figure = memo(Text)

const Items = memo(function Items({
  items,
  size,
}: {
  items: number[]
  size: number
}): ReactNode {
  return (
    <Box style={styles.items}>
      {items.map((itemId, slot) => (
        <ItemIcon
          key={slot}
          itemId={itemId}
          size={size}
        />
      ))}
    </Box>
  )
})

export function Row({
  format,
  player,
  sorted,
  barWidth,
  canBuyBack,
  isLive,
  beat,
  width,
  onOpen,
}: Props): ReactNode {
  const t = useStrings()
  const cells = cellsFor(width)
  const goldColor = canBuyBack ? theme.gold : theme.subtext
  // One flat box, so that a poll leaves little to draw and lay out again.
  return (
    <Touchable
      testID='player-row'
      aria-label={rowLabel(t, player, canBuyBack)}
      onPress={() => onOpen(playerKey(player))}
      style={styles.row}
    >
      <Box style={[styles.bar, styles[player.side], { width: barWidth }]} />
      <Portrait
        heroId={player.heroId}
        respawnSec={isLive ? player.respawnSec : 0}
        beat={beat}
        hasUltimate={isLive && player.ultimate === 'ready'}
      />
      <Box
        collapsable
        style={cells.owner}
      >
        <Text
          bold
          dense
          numberOfLines={1}
          style={styles.name}
        >
          {playerName(t, player)}
        </Text>
        {player.items.includes(AEGIS_ID) && (
          <Icon
            name='shield'
            size={13}
            color={theme.gold}
          />
        )}
        <Icon
          name={canBuyBack ? 'autorenew' : 'paid'}
          size={12}
          color={goldColor}
        />
        <Text
          dense
          variant='caption'
          color={goldColor}
          style={styles.gold}
        >
          {format.whole(player.gold)}
        </Text>
        <Items
          items={player.items}
          size={clamp(Math.floor(width / 19), 16, 22)}
        />
      </Box>
      {STATS.map((stat) => (
        <Figure
          key={stat}
          dense
          bold={stat === sorted}
          color={
            STAT_COLORS[stat] ?? (stat === sorted ? theme.text : theme.figure)
          }
          style={cells[stat]}
        >
          {stat === 'netWorth' ? format.compact(player[stat]) : player[stat]}
        </Figure>
      ))}
    </Touchable>
  )
}
