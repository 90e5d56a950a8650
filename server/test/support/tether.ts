import type { ChildProcess } from 'node:child_process'

/** Ends a child when this process ends, so that a failed run leaves no server behind. */
export function tether(child: ChildProcess, signal: NodeJS.Signals) {
  const end = () => child.kill(signal)
  process.once('exit', end)
  child.once('exit', () => process.off('exit', end))
}
