import { ITEM_SLOTS, NO_HERO, NO_ITEM } from '@lmt/core/model/game'
import type { FramePlayer } from './frames'

/** A player who has no hero yet, for the sources that make frames up. */
export const draftingPlayer = (
  seat: Pick<FramePlayer, 'accountId' | 'name' | 'slot'>,
): FramePlayer => ({
  ...seat,
  heroId: NO_HERO,
  level: 0,
  kills: 0,
  deaths: 0,
  assists: 0,
  lastHits: 0,
  denies: 0,
  gold: 0,
  netWorth: 0,
  gpm: 0,
  xpm: 0,
  x: null,
  y: null,
  respawnSec: 0,
  ultimate: 'unlearned',
  ultimateCooldownSec: 0,
  items: Array<number>(ITEM_SLOTS).fill(NO_ITEM),
  abilities: [],
})
