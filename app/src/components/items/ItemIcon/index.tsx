import { itemOf } from '@lmt/core/catalogue/items'
import { NO_ITEM } from '@lmt/core/model/game'
import { memo, type ReactNode } from 'react'
import { theme } from '../../../themes'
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
  if (!item && itemId !== NO_ITEM)
    return (
      <UnknownIcon
        id={itemId}
        size={size}
      />
    )
  return (
    <Glyph
      name={item?.glyph ?? ''}
      size={size}
      color={item?.tint ?? theme.line}
      style={styles.slot}
    />
  )
})
