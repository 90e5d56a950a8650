import { respawnSecAt } from '@lmt/core/game/respawn'
import { TEAM_SIZE } from '@lmt/core/game/draft'
import { NO_HERO, type Player } from '@lmt/core/model/game'
import type { Interval } from './interval'

/** The same hero in the frame that we hold and in the new one. */
export interface Change {
  was: Player
  is: Player
}

/** History goes with the hero, since players may swap heroes as a game starts. */
export const heldHero = (
  held: Player[],
  { side, heroId }: Pick<Player, 'side' | 'heroId'>,
): Player | undefined =>
  held.find(
    (player) =>
      player.side === side && player.heroId === heroId && heroId !== NO_HERO,
  )

export const changesOf = (held: Player[], players: Player[]): Change[] =>
  players.flatMap((is) => {
    const was = heldHero(held, is)
    return was ? { was, is } : []
  })

/** A rise that no hero could manage in the time is a fault in one of the two frames, and counts as none. */
export function riseIn(
  { was, is }: Change,
  figure: 'kills' | 'deaths' | 'assists',
  { lengthSec }: Interval,
): number {
  const lives = 2 + lengthSec / respawnSecAt(1)
  const rise = is[figure] - was[figure]
  return rise > 0 && rise <= lives * (figure === 'deaths' ? 1 : TEAM_SIZE)
    ? rise
    : 0
}
