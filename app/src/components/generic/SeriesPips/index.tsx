import type { BestOf } from '@lmt/core/model/series'
import range from 'lodash/range'
import type { ReactNode } from 'react'
import { Box } from '../../ui/Box'
import { styles } from './styles'

/** One pip for each win that takes the series. */
export function SeriesPips({
  wins,
  bestOf,
}: {
  wins: number
  bestOf: BestOf
}): ReactNode {
  return (
    <Box style={styles.pips}>
      {range(Math.floor(bestOf / 2) + 1).map((index) => (
        <Box
          key={index}
          style={[styles.pip, index < wins && styles.won]}
        />
      ))}
    </Box>
  )
}
