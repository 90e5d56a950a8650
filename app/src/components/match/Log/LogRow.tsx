import { buildingOf } from '@lmt/core/game/buildings'
import { formatClock } from '@lmt/core/game/clock'
import type { LogEntry } from '@lmt/core/game/log'
import isEqual from 'lodash/isEqual'
import partition from 'lodash/partition'
import { memo, type ReactNode } from 'react'
import { heroName } from '../../../functions/gameNames'
import { useFormat } from '../../../hooks/useFormat'
import { useStrings } from '../../../hooks/useStrings'
import type { TeamNames } from '../../../hooks/useTeamNames'
import { theme } from '../../../themes'
import { Glyph } from '../../items/Glyph'
import { HeroIcon } from '../../items/HeroIcon'
import { ItemIcon } from '../../items/ItemIcon'
import { Box } from '../../ui/Box'
import { Icon } from '../../ui/Icon'
import { Text } from '../../ui/Text'
import { Touchable } from '../../ui/Touchable'
import { describe } from './describe'
import { ROW_GAP, styles } from './styles'
import { Victims } from './Victims'

const ICON = 26

interface Props {
  entry: LogEntry
  teams: TeamNames
  radiantHeroIds: number[]
  /** With the gap below it. */
  height: number
  onPress(entry: LogEntry): void
}

function leadingIcon({
  type,
  heroId,
  victimHeroId,
  buildingKey,
}: LogEntry): ReactNode {
  const subject = heroId ?? victimHeroId
  if (type === 'roshan')
    return (
      <Glyph
        name='daemon-skull'
        size={ICON}
        color={theme.gold}
      />
    )
  if (subject !== null)
    return (
      <HeroIcon
        heroId={subject}
        size={ICON}
      />
    )
  if (!buildingKey)
    return (
      <Icon
        name='local-fire-department'
        size={ICON}
        color={theme.gold}
      />
    )
  return (
    <Glyph
      name={
        buildingOf(buildingKey).kind === 'tower' ? 'stone-tower' : 'barracks'
      }
      size={ICON}
      color={theme.figure}
    />
  )
}

function trailingIcon({
  type,
  heroId,
  victimHeroId,
  itemId,
}: LogEntry): ReactNode {
  if (itemId !== null)
    return (
      <ItemIcon
        itemId={itemId}
        size={ICON}
      />
    )
  if (type === 'buyback')
    return (
      <Icon
        name='autorenew'
        size={ICON - 4}
        color={theme.gold}
      />
    )
  if (victimHeroId === null) return null
  return heroId === null ? (
    <Glyph
      name='death-skull'
      size={ICON - 4}
      color={theme.subtext}
    />
  ) : (
    <HeroIcon
      heroId={victimHeroId}
      size={ICON - 4}
    />
  )
}

// Entries are made anew with each poll, so rows compare them by value.
export const LogRow = memo(function LogRow({
  entry,
  teams,
  radiantHeroIds,
  height,
  onPress,
}: Props): ReactNode {
  const t = useStrings()
  const [who, what] = describe(entry, teams, t, useFormat())
  const clock = formatClock(entry.atSec)
  const by = entry.earliestSec === null ? '' : t('match.log.by')
  const victims = entry.fight?.victimHeroIds
  const [radiant, dire] = partition(victims, (heroId) =>
    radiantHeroIds.includes(heroId),
  )
  const fell =
    victims &&
    t('match.log.fell', {
      heroes: victims.map((heroId) => heroName(t, heroId)).join(', '),
    })
  return (
    <Touchable
      testID='log-row'
      aria-label={[by, clock, who, what, fell].filter(Boolean).join(' ')}
      accessibilityHint={t('match.log.jump')}
      onPress={() => onPress(entry)}
      style={[
        styles.row,
        victims && styles.fight,
        {
          height: height - ROW_GAP,
          borderLeftColor: entry.side ? theme[entry.side] : theme.line,
        },
      ]}
    >
      <Text
        dense
        variant='subtext'
        style={styles.clock}
      >
        {by ? `${by}\n${clock}` : clock}
      </Text>
      {leadingIcon(entry)}
      <Box
        collapsable
        style={styles.words}
      >
        <Text
          color={theme.figure}
          numberOfLines={victims ? 1 : 2}
        >
          <Text bold>{who}</Text> {what}
        </Text>
        {victims && (
          <Victims
            heroIds={{ radiant, dire }}
            teams={teams}
          />
        )}
      </Box>
      {trailingIcon(entry)}
    </Touchable>
  )
}, isEqual)
