import { buybackCooldownSec, buybackCost } from '@lmt/core/game/buyback'
import { formatClock } from '@lmt/core/game/clock'
import type { Player } from '@lmt/core/model/game'
import type { GameHeader } from '@lmt/core/model/series'
import type { ReactNode } from 'react'
import { heroName, playerName } from '../../../functions/gameNames'
import { useFormat } from '../../../hooks/useFormat'
import { useStrings } from '../../../hooks/useStrings'
import { theme } from '../../../themes'
import { HeroIcon } from '../../items/HeroIcon'
import { Box } from '../../ui/Box'
import { Card } from '../../ui/Card'
import { Text } from '../../ui/Text'
import { styles } from './styles'

interface Props {
  player: Player
  game: GameHeader
  teamName: string
}

export function Summary({ player, game, teamName }: Props): ReactNode {
  const t = useStrings()
  const format = useFormat()
  const cooldownSec = buybackCooldownSec(player, game.clockSec)
  const shortGold = buybackCost(player) - player.gold
  const buyback =
    cooldownSec > 0
      ? formatClock(cooldownSec)
      : shortGold > 0
        ? t('match.player.short', { gold: format.whole(shortGold) })
        : t('match.player.ready')
  const ultimate =
    player.ultimate === 'cooldown'
      ? formatClock(player.ultimateCooldownSec)
      : t(`match.player.${player.ultimate}`)
  const stats = [
    [t('match.stat.netWorth'), format.whole(player.netWorth)],
    [t('match.stat.lastHits'), player.lastHits],
    [t('match.stat.denies'), player.denies],
    [t('match.stat.gold'), format.whole(player.gold)],
    [t('match.statShort.gpm'), player.gpm],
    [t('match.statShort.xpm'), player.xpm],
    ...(game.status === 'live'
      ? [
          [t('match.player.buyback'), buyback],
          [t('match.player.ultimate'), ultimate],
        ]
      : []),
  ]
  return (
    <Card
      edge={theme[player.side]}
      style={styles.summary}
    >
      <Box style={styles.row}>
        <HeroIcon
          heroId={player.heroId}
          size={44}
        />
        <Box style={styles.grow}>
          <Text
            role='heading'
            variant='strong'
            numberOfLines={1}
          >
            {playerName(t, player)}
          </Text>
          <Text
            variant='subtext'
            numberOfLines={2}
          >
            {[
              heroName(t, player.heroId),
              t('match.player.level', { level: player.level }),
              teamName,
            ].join(' · ')}
          </Text>
        </Box>
        <Text
          variant='strong'
          color={theme.subtext}
        >
          <Text
            variant='strong'
            color={theme.radiant}
          >
            {player.kills}
          </Text>
          {' / '}
          <Text
            variant='strong'
            color={theme.dire}
          >
            {player.deaths}
          </Text>
          {' / '}
          <Text
            variant='strong'
            color={theme.gold}
          >
            {player.assists}
          </Text>
        </Text>
      </Box>
      <Box style={styles.stats}>
        {stats.map(([label, value]) => (
          <Box
            key={label}
            accessible
            style={styles.stat}
          >
            <Text
              dense
              variant='caption'
              numberOfLines={1}
            >
              {label}
            </Text>
            <Text
              bold
              dense
            >
              {value}
            </Text>
          </Box>
        ))}
      </Box>
    </Card>
  )
}
