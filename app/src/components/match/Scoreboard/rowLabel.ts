import { AEGIS_ID } from '@lmt/core/catalogue/items'
import type { Player } from '@lmt/core/model/game'
import type { TFunction } from 'i18next'
import memoize from 'lodash/memoize'
import { heroName, playerName } from '../../../functions/gameNames'
import { STATS } from '../../../functions/scoreboardSort'

const SPOKEN = [...STATS, 'gold'] as const

// Looked up once a language: ten rows would otherwise ask for a hundred strings a poll.
const wordsIn = memoize((t: TFunction) => ({
  stats: SPOKEN.map((stat) => t(`match.stat.${stat}`)),
  radiant: t('common.side.radiant'),
  dire: t('common.side.dire'),
  hasBuyback: t('match.scoreboard.hasBuyback'),
  ultimateReady: t('match.scoreboard.ultimateReady'),
}))
wordsIn.cache = new WeakMap()

/** A row as a screen reader says it. */
export function rowLabel(
  t: TFunction,
  player: Player,
  canBuyBack: boolean,
): string {
  const words = wordsIn(t)
  return [
    playerName(t, player),
    heroName(t, player.heroId),
    words[player.side],
    ...SPOKEN.map((stat, index) => `${words.stats[index]} ${player[stat]}`),
    player.respawnSec > 0 &&
      t('match.scoreboard.respawn', { seconds: player.respawnSec }),
    canBuyBack && words.hasBuyback,
    player.ultimate === 'ready' && words.ultimateReady,
    player.items.includes(AEGIS_ID) && t('match.scoreboard.hasAegis'),
  ]
    .filter(Boolean)
    .join(', ')
}
