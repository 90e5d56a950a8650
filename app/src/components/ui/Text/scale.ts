import { useWindowDimensions } from 'react-native'

/** Text in a table or on a chart grows only this far with the system's text size. */
export const DENSE_SCALE = 1.2

/** How much dense text has grown, for the rows that hold it. */
export const useDenseScale = (): number =>
  Math.min(Math.max(useWindowDimensions().fontScale, 1), DENSE_SCALE)
