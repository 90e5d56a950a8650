export const PAUSED_AFTER_DELIVERIES = 3
export const DELAYED_AFTER_MS = 60_000

export function formatClock(clockSec: number): string {
  const whole = Math.trunc(Math.abs(clockSec))
  const sign = clockSec <= -1 ? '-' : ''
  return `${sign}${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`
}
