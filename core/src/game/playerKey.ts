import type { Player } from '../model/game'

/** Names a player within a game. */
export const playerKey = ({
  side,
  slot,
}: Pick<Player, 'side' | 'slot'>): string => `${side}-${slot}`
