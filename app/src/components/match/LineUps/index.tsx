import { draftBoard } from '@lmt/core/game/draft'
import { NO_HERO, type GameDetail } from '@lmt/core/model/game'
import { SIDES } from '@lmt/core/model/series'
import type { ReactNode } from 'react'
import { heroName } from '../../../functions/gameNames'
import { useStrings } from '../../../hooks/useStrings'
import type { TeamNames } from '../../../hooks/useTeamNames'
import { theme } from '../../../themes'
import { HeroIcon } from '../../items/HeroIcon'
import { Box } from '../../ui/Box'
import { Card } from '../../ui/Card'
import { Scroll } from '../../ui/Scroll'
import { Tag } from '../../ui/Tag'
import { Text } from '../../ui/Text'
import { styles } from './styles'

interface Props {
  detail: GameDetail
  teams: TeamNames
  /** As tall as its rows, for a column that holds more below it. */
  isPinned: boolean
}

/** The scoreboard of a draft, when there are no figures and no player has a hero yet. */
export function LineUps({ detail, teams, isPinned }: Props): ReactNode {
  const t = useStrings()
  const { picks } = draftBoard(detail, true)
  return (
    <Scroll
      style={isPinned && styles.pinned}
      contentContainerStyle={styles.sides}
    >
      {SIDES.map((side) => (
        <Card
          key={side}
          edge={theme[side]}
          style={styles.side}
        >
          <Box>
            <Tag
              label={t(`common.side.${side}`)}
              color={theme[side]}
            />
            <Text
              bold
              role='heading'
              numberOfLines={1}
            >
              {teams[side].name}
            </Text>
          </Box>
          {picks[side].map(({ heroId, isNext }, place) => (
            <Box
              key={place}
              accessible
              style={styles.pick}
            >
              <HeroIcon
                heroId={heroId ?? NO_HERO}
                size={40}
              />
              <Text
                bold={heroId !== null}
                color={
                  isNext
                    ? theme[side]
                    : heroId === null
                      ? theme.subtext
                      : theme.text
                }
                numberOfLines={2}
                style={styles.hero}
              >
                {isNext
                  ? t('match.draft.picking')
                  : heroName(t, heroId ?? NO_HERO)}
              </Text>
            </Box>
          ))}
          <Box style={styles.roster}>
            {detail.players
              .filter((player) => player.side === side)
              .map(({ slot, name }) => (
                <Text
                  key={slot}
                  color={theme.figure}
                  numberOfLines={1}
                >
                  {name}
                </Text>
              ))}
          </Box>
        </Card>
      ))}
    </Scroll>
  )
}
