import { playerKey } from '@lmt/core/game/playerKey'
import { AEGIS_ID } from '@lmt/core/catalogue/items'
import type { Player } from '@lmt/core/model/game'
import type { TFunction } from 'i18next'
import clamp from 'lodash/clamp'
import { memo, type ReactNode } from 'react'
import { playerName } from '../../../functions/gameNames'
import type { Sort } from '../../../functions/scoreboardSort'
import type { Format } from '../../../hooks/useFormat'
import { theme } from '../../../themes'
import { HeroIcon } from '../../items/HeroIcon'
import { ItemIcon } from '../../items/ItemIcon'
import { Box } from '../../ui/Box'
import { Icon } from '../../ui/Icon'
import { Text } from '../../ui/Text'
import { Touchable } from '../../ui/Touchable'
import { Countdown } from '../Countdown'
import { Figures } from './Figures'
import { rowLabel } from './rowLabel'
import { PORTRAIT, styles } from './styles'

interface Props {
  t: TFunction
  format: Format
  player: Player
  sorted: Sort['column']
  /** Of the highest value in the sorted column. */
  barPercent: number
  canBuyBack: boolean
  /** False for a finished game, whose timers mean nothing. */
  isLive: boolean
  /** For the respawn countdown. */
  since: number | null
  width: number
  isOneLine: boolean
  onOpen(playerKey: string): void
}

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
  t,
  format,
  player,
  sorted,
  barPercent,
  canBuyBack,
  isLive,
  since,
  width,
  isOneLine,
  onOpen,
}: Props): ReactNode {
  const isDead = isLive && player.respawnSec > 0
  return (
    <Touchable
      testID='player-row'
      aria-label={rowLabel(t, player, canBuyBack)}
      onPress={() => onOpen(playerKey(player))}
      style={styles.row}
    >
      <Box
        style={[styles.bar, styles[player.side], { width: `${barPercent}%` }]}
      />
      <Box style={styles.portrait}>
        <HeroIcon
          heroId={player.heroId}
          size={PORTRAIT}
          dimmed={isDead}
        />
        {isDead && (
          <Countdown
            seconds={player.respawnSec}
            since={since}
            style={styles.respawn}
          />
        )}
        {isLive && player.ultimate === 'ready' && (
          <Box style={styles.ultimate} />
        )}
      </Box>
      <Box style={isOneLine ? styles.oneLine : styles.twoLines}>
        <Box style={styles.identity}>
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

          <Box style={styles.purse}>
            <Icon
              name={canBuyBack ? 'autorenew' : 'paid'}
              size={12}
              color={canBuyBack ? theme.gold : theme.subtext}
            />
            <Text
              dense
              variant='caption'
              color={canBuyBack ? theme.gold : theme.subtext}
            >
              {format.whole(player.gold)}
            </Text>
          </Box>
          <Items
            items={player.items}
            size={clamp(Math.floor(width / 19), 16, 22)}
          />
        </Box>

        <Figures
          format={format}
          player={player}
          sorted={sorted}
          width={width}
          isOneLine={isOneLine}
        />
      </Box>
    </Touchable>
  )
}
