import type { Player } from '@lmt/core/model/game'
import type { FramePlayer } from '../../sources/frames'
import { boughtBack } from './buybacks'
import type { Interval } from './interval'
import { advanceNetWorths } from './minutes'
import { advancePurchases } from './purchases'
import { advanceSkills } from './skills'

/** The fields are spelled out because spreading a line takes longer than all the rest of a poll's tracking. */
export function advancePlayer(
  was: Player | undefined,
  line: FramePlayer,
  { side, name }: Pick<Player, 'side' | 'name'>,
  interval: Interval,
): Player {
  // A hero who is new to us has a known history only if the game has just begun.
  const seen =
    was || (interval.fromSec === 0 && interval.isWatched)
      ? interval
      : { ...interval, isBridged: false }
  const is: Player = {
    accountId: line.accountId,
    name,
    side,
    slot: line.slot,
    heroId: line.heroId,
    level: line.level,
    kills: line.kills,
    deaths: line.deaths,
    assists: line.assists,
    lastHits: line.lastHits,
    denies: line.denies,
    gold: line.gold,
    netWorth: line.netWorth,
    gpm: line.gpm,
    // A hero past level 1 has experience, whatever the frame says.
    xpm: line.xpm || (line.level > 1 ? (was?.xpm ?? 0) : 0),
    x: line.x,
    y: line.y,
    respawnSec: line.respawnSec,
    ultimate: line.ultimate,
    ultimateCooldownSec: line.ultimateCooldownSec,
    items: line.items,
    boughtBackAtSec: was?.boughtBackAtSec ?? null,
    purchases: advancePurchases(was, line, seen.isBridged ? seen.toSec : null),
    skills: advanceSkills(was?.skills ?? [], line, seen.isBridged),
    kdaMarks: was?.kdaMarks ?? [],
    netWorthByMinute: advanceNetWorths(was, line.netWorth, seen),
  }
  return was && boughtBack({ was, is }, interval)
    ? { ...is, boughtBackAtSec: interval.toSec }
    : is
}
