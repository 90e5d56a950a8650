import { AEGIS_ID } from '../catalogue/items'
import type { Player } from '../model/game'

const COOLDOWN_SEC = 480

export const buybackCost = ({ netWorth }: Pick<Player, 'netWorth'>): number =>
  Math.floor(200 + netWorth / 13)

/** Seconds until the player may buy back again. A buyback from before the game was first seen is not known. */
export const buybackCooldownSec = (
  { boughtBackAtSec }: Pick<Player, 'boughtBackAtSec'>,
  clockSec: number,
): number =>
  boughtBackAtSec === null
    ? 0
    : Math.max(boughtBackAtSec + COOLDOWN_SEC - clockSec, 0)

export const hasBuyback = (
  player: Pick<Player, 'gold' | 'netWorth' | 'boughtBackAtSec'>,
  clockSec: number,
): boolean =>
  player.gold >= buybackCost(player) &&
  buybackCooldownSec(player, clockSec) === 0

export const aegisHolder = (players: Player[]): Player | undefined =>
  players.find(({ items }) => items.includes(AEGIS_ID))
