import { formatClock } from '@lmt/core/game/clock'
import type { Player } from '@lmt/core/model/game'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { heroName } from '../../../functions/gameNames'
import { playerKey } from '../../../functions/scoreboardSort'
import { theme } from '../../../themes'
import { Glyph } from '../../items/Glyph'
import { HeroIcon } from '../../items/HeroIcon'
import { Card } from '../../ui/Card'
import { Text } from '../../ui/Text'
import { Countdown } from '../Countdown'
import { styles } from './styles'

interface Props {
  dead: Player[]
  roshanSec: number
  since: number | null
  isNarrow: boolean
}

/** Who is waiting to respawn, Roshan included. */
export function Timers({ dead, roshanSec, since, isNarrow }: Props): ReactNode {
  const { t } = useTranslation()
  const roshan = t('match.map.roshan')
  return (
    <Card style={styles.strip}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.dead}
      >
        {dead.length === 0 && (
          <Text
            dense
            variant='subtext'
          >
            {t('match.map.allAlive')}
          </Text>
        )}
        {dead.map((player) => (
          <View
            key={playerKey(player)}
            accessible
            role='img'
            aria-label={`${heroName(t, player.heroId)}, ${t('match.scoreboard.respawn', { seconds: player.respawnSec })}`}
            style={styles.timer}
          >
            <HeroIcon
              heroId={player.heroId}
              size={24}
            />
            <Countdown
              seconds={player.respawnSec}
              since={since}
              color={theme[player.side]}
              format={(seconds) => t('match.map.seconds', { seconds })}
            />
          </View>
        ))}
      </ScrollView>
      <View
        accessible
        role='img'
        aria-label={`${roshan}, ${roshanSec > 0 ? formatClock(roshanSec) : t('match.map.roshanUp')}`}
        style={styles.timer}
      >
        <Glyph
          name='daemon-skull'
          size={20}
          color={theme.subtext}
        />
        {!isNarrow && (
          <Text
            dense
            variant='subtext'
          >
            {roshan}
          </Text>
        )}
        {roshanSec > 0 ? (
          <Countdown
            seconds={roshanSec}
            since={since}
            color={theme.gold}
            format={formatClock}
          />
        ) : (
          <Text
            bold
            dense
          >
            {t('match.map.roshanUp')}
          </Text>
        )}
      </View>
    </Card>
  )
}
