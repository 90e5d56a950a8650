import { itemOf } from '@lmt/core/catalogue/items'
import { formatClock } from '@lmt/core/game/clock'
import { itemSlots } from '@lmt/core/game/inventory'
import { NO_ITEM, type Player, type Purchase } from '@lmt/core/model/game'
import { memo, type ReactNode } from 'react'
import { itemName } from '../../../functions/gameNames'
import { useStrings } from '../../../hooks/useStrings'
import { ItemIcon } from '../../items/ItemIcon'
import { Box } from '../../ui/Box'
import { Named } from '../../ui/Caption'
import { Card } from '../../ui/Card'
import { Text } from '../../ui/Text'
import { styles } from './styles'

const EMPTY_SLOT: Purchase = { itemId: NO_ITEM, atSec: null }

function TimedItem({
  itemId,
  atSec,
  size,
}: Purchase & { size: number }): ReactNode {
  const t = useStrings()
  const item = itemName(t, itemId)
  const clock = atSec === null ? ' ' : formatClock(atSec)
  const content = (
    <>
      <ItemIcon
        itemId={itemId}
        size={size}
      />
      <Text
        dense
        variant='caption'
      >
        {clock}
      </Text>
    </>
  )
  if (itemId === NO_ITEM) return <Box style={styles.item}>{content}</Box>
  return (
    <Named
      name={atSec === null ? item : t('match.item.boughtAt', { item, clock })}
      style={styles.item}
    >
      {content}
    </Named>
  )
}

export const Items = memo(function Items({
  items,
  purchases,
}: Pick<Player, 'items' | 'purchases'>): ReactNode {
  const t = useStrings()
  const build = purchases.filter(
    ({ itemId, atSec }) =>
      atSec !== null && itemOf(itemId)?.kind !== 'consumable',
  )
  return (
    <Card>
      <Text
        bold
        role='heading'
      >
        {t('match.player.items')}
      </Text>
      <Box style={styles.slots}>
        {itemSlots({ items, purchases }).map((held, slot) => (
          <TimedItem
            key={slot}
            {...(held ?? EMPTY_SLOT)}
            size={42}
          />
        ))}
      </Box>
      {build.length > 0 && (
        <Text variant='subtext'>{t('match.player.build')}</Text>
      )}
      <Box style={styles.grid}>
        {build.map((purchase, index) => (
          <TimedItem
            key={index}
            {...purchase}
            size={30}
          />
        ))}
      </Box>
    </Card>
  )
})
