import { itemOf } from '@lmt/core/catalogue/items'
import { NO_ITEM } from '@lmt/core/model/game'
import { memo, type ReactNode } from 'react'
import { Box } from '../../ui/Box'
import { Glyph } from '../Glyph'
import { UnknownIcon } from '../UnknownIcon'
import { styles } from './styles'

export const ItemIcon = memo(function ItemIcon({
  itemId,
  size,
}: {
  itemId: number
  size: number
}): ReactNode {
  const item = itemOf(itemId)
  if (itemId === NO_ITEM)
    return <Box style={[styles.slot, { width: size, height: size }]} />
  if (!item)
    return (
      <UnknownIcon
        id={itemId}
        size={size}
      />
    )
  return (
    <Glyph
      name={item.glyph}
      size={size}
      color={item.tint}
      style={styles.slot}
    />
  )
})
