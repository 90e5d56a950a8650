import { LOG_TYPES, type LogType } from '@lmt/core/game/log'
import { memo, type ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { useStrings } from '../../../hooks/useStrings'
import { Chip } from '../../ui/Chip'
import { styles } from './styles'

export type Filter = LogType | 'all'

const FILTERS: Filter[] = ['all', ...LOG_TYPES]

export const Filters = memo(function Filters({
  chosen,
  onChoose,
}: {
  chosen: Filter
  onChoose(filter: Filter): void
}): ReactNode {
  const t = useStrings()
  return (
    <ScrollView
      horizontal
      role='radiogroup'
      showsHorizontalScrollIndicator={false}
      style={styles.filters}
      contentContainerStyle={styles.filterRow}
    >
      {FILTERS.map((filter) => (
        <Chip
          key={filter}
          role='radio'
          aria-checked={filter === chosen}
          filled={filter === chosen}
          label={t(`match.log.filter.${filter}`)}
          onPress={() => onChoose(filter)}
        />
      ))}
    </ScrollView>
  )
})
