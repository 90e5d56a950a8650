export interface ChartPoint {
  /** The whole minute that it stands for; neighbours differ by one unless data is missing. */
  minute: number
  atSec: number
  value: number
}

/** One figure at each whole minute before the one under way. */
export const minutesBefore = <Figure extends string>(
  minuteNow: number,
  readings: Record<Figure | 'minute', number>[],
  figure: Figure,
): ChartPoint[] =>
  readings
    .filter(({ minute }) => minute < minuteNow)
    .map((reading) => ({
      minute: reading.minute,
      atSec: reading.minute * 60,
      value: reading[figure],
    }))

/** Runs of points with no minute missing between them. */
export function unbrokenRuns(points: ChartPoint[]): ChartPoint[][] {
  const runs: ChartPoint[][] = []
  points.forEach((point, index) => {
    if (points[index - 1]?.minute === point.minute - 1) runs.at(-1)?.push(point)
    else runs.push([point])
  })
  return runs
}

export interface Gap {
  fromSec: number
  toSec: number
}

/** The stretches of the clock with no data, the one before the game was first seen included. */
export function gapsBetween(runs: ChartPoint[][]): Gap[] {
  return runs
    .map((run, index) => ({
      fromSec: runs[index - 1]?.at(-1)?.atSec ?? 0,
      toSec: run[0]?.atSec ?? 0,
    }))
    .filter(({ fromSec, toSec }) => toSec - fromSec > 60)
}

const ROUND_STEPS = [1, 1.5, 2, 3, 4, 5, 6, 8, 10]

/** The least round figure, from 1,000, that holds every value. */
export function axisLimit(points: ChartPoint[]): number {
  const largest = Math.max(1000, ...points.map(({ value }) => Math.abs(value)))
  const magnitude = 10 ** Math.floor(Math.log10(largest))
  return (
    magnitude * (ROUND_STEPS.find((step) => step * magnitude >= largest) ?? 10)
  )
}

/** Minutes to label: about four, at round steps. */
export function minuteTicks(spanSec: number): number[] {
  const minutes = spanSec / 60
  const step = [1, 2, 5, 10, 20, 30].find((size) => minutes / size < 5) ?? 60
  return Array.from(
    { length: Math.floor(minutes / step) },
    (_, index) => (index + 1) * step,
  )
}
