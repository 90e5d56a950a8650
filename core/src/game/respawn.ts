/** By level, from 1. It grows no further after the last. */
const RESPAWN_SEC = [
  12, 15, 18, 21, 24, 26, 28, 30, 32, 34, 36, 44, 46, 48, 50, 52, 54, 65, 70,
  75, 80, 85, 90, 95, 100,
]

/** Added to the first death after a buyback. */
export const BUYBACK_PENALTY_SEC = 25

export const respawnSecAt = (level: number): number =>
  RESPAWN_SEC[Math.min(Math.max(level, 1), RESPAWN_SEC.length) - 1] as number
