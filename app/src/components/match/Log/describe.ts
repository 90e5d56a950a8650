import { buildingOf } from '@lmt/core/game/buildings'
import type { LogEntry } from '@lmt/core/game/log'
import type { TFunction } from 'i18next'
import { buildingName, heroName, itemName } from '../../../functions/gameNames'
import type { Format } from '../../../hooks/useFormat'
import type { TeamNames } from '../../../hooks/useTeamNames'

/** An entry as a sentence in two parts: who, in bold, and what they did. */
export function describe(
  entry: LogEntry,
  teams: TeamNames,
  t: TFunction,
  format: Format,
): [who: string, what: string] {
  const { heroId, victimHeroId, itemId, buildingKey, fight, side } = entry
  const hero = heroId === null ? '' : heroName(t, heroId)
  if (fight) {
    const gainer = teams[fight.goldSwing > 0 ? 'radiant' : 'dire']
    const swing = t('match.log.swing', {
      team: gainer.short,
      gold: format.signed(Math.abs(fight.goldSwing)),
    })
    return [t('match.log.fight'), fight.goldSwing === 0 ? '' : `· ${swing}`]
  }
  if (victimHeroId !== null) {
    const victim = heroName(t, victimHeroId)
    return hero
      ? [hero, t('match.log.killed', { victim })]
      : [victim, t('match.log.died')]
  }
  if (itemId !== null)
    return [hero, t('match.log.bought', { item: itemName(t, itemId) })]
  if (buildingKey)
    return [
      teams[buildingOf(buildingKey).side].name,
      t('match.log.lost', { building: buildingName(t, buildingKey) }),
    ]
  if (entry.type === 'buyback') return [hero, t('match.log.boughtBack')]
  return [
    t('match.map.roshan'),
    side
      ? t('match.log.roshanTaken', { team: teams[side].short })
      : t('match.log.roshanFell'),
  ]
}
