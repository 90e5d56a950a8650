import type { ChartPoint } from '../../../functions/chart'

const MARGIN = { left: 34, right: 6, top: 10, bottom: 22 }
const SHORTEST_SPAN_SEC = 300

/** Where a chart's clock and values fall, in points. */
export interface Plot {
  left: number
  right: number
  top: number
  bottom: number
  limit: number
  spanSec: number
  x(atSec: number): number
  y(value: number): number
}

/** Whole minutes, so that the axis holds still between them. */
export const spanOf = (minuteNow: number): number =>
  Math.max(minuteNow * 60, SHORTEST_SPAN_SEC)

export function plotOf(
  limit: number,
  spanSec: number,
  width: number,
  height: number,
  isTwoSided: boolean,
): Plot {
  const { left, top } = MARGIN
  const right = width - MARGIN.right
  const bottom = height - MARGIN.bottom

  const lowest = isTwoSided ? -limit : 0
  const round = (value: number): number => Math.round(value * 10) / 10
  return {
    left,
    right,
    top,
    bottom,
    limit,
    spanSec,
    // Whole points, so that no seam shows where two stretches of a curve meet.
    x: (atSec) => Math.round(left + (atSec / spanSec) * (right - left)),
    y: (value) =>
      round(bottom - ((value - lowest) / (limit - lowest)) * (bottom - top)),
  }
}

/** The line through the runs, and the area between it and the axis. */
export function curvePaths(
  runs: ChartPoint[][],
  { x, y }: Plot,
): { line: string; area: string } {
  const paths = { line: '', area: '' }
  for (const run of runs) {
    // A run of one point is a line of no length, which a round cap draws as a dot.
    const line = `M${run.map(({ atSec, value }) => `${x(atSec)} ${y(value)}`).join('L')}h0`
    paths.line += line
    paths.area += `${line}V${y(0)}H${x(run[0]?.atSec ?? 0)}z`
  }
  return paths
}
