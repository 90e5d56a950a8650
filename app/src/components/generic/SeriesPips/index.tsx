import type { BestOf } from '@lmt/core/model/series'
import range from 'lodash/range'
import type { ReactNode } from 'react'
import { View } from 'react-native'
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
    <View style={styles.pips}>
      {range(Math.floor(bestOf / 2) + 1).map((index) => (
        <View
          key={index}
          style={[styles.pip, index < wins && styles.won]}
        />
      ))}
    </View>
  )
}
