import { abilityOf } from '@lmt/core/catalogue/abilities'
import { heroSkills } from '@lmt/core/catalogue/heroes'
import type { Player } from '@lmt/core/model/game'
import countBy from 'lodash/countBy'
import sortBy from 'lodash/sortBy'
import { memo, type ReactNode } from 'react'
import { colors } from '../../../colors'
import { skillName } from '../../../functions/gameNames'
import { useStrings } from '../../../hooks/useStrings'
import { theme } from '../../../themes'
import { Box } from '../../ui/Box'
import { Named } from '../../ui/Caption'
import { Card } from '../../ui/Card'
import { Text } from '../../ui/Text'
import { styles } from './styles'

/** The keys that players know their skills by. */
const BASIC_MARKS = [
  ['Q', colors.blue],
  ['W', colors.teal],
  ['E', colors.pink],
  ['D', colors.yellow],
  ['F', colors.silver],
] as const

interface Mark {
  letter: string
  color: string
  rank: number
}

function markOf(heroId: number, abilityId: number): Mark {
  const ability = abilityOf(abilityId)
  if (ability?.isTalent) return { letter: 'T', color: theme.gold, rank: 12 }
  if (ability?.isUltimate) return { letter: 'R', color: colors.coral, rank: 10 }
  const rank = heroSkills(heroId)
    .filter((id) => !abilityOf(id)?.isUltimate)
    .indexOf(ability?.skillId ?? abilityId)
  const [letter, color] = BASIC_MARKS[rank] ?? [
    ability ? '+' : '?',
    theme.figure,
  ]
  return { letter, color, rank: rank < 0 ? 11 : rank }
}

export const Skills = memo(function Skills({
  heroId,
  skills,
}: Pick<Player, 'heroId' | 'skills'>): ReactNode {
  const t = useStrings()
  const ordered = skills.filter(({ level }) => level !== null)
  const points = countBy(skills, 'abilityId')
  const learned = sortBy(
    [...new Set(skills.map(({ abilityId }) => abilityId))],
    (id) => markOf(heroId, id).rank,
  )
  return (
    <Card>
      <Text
        bold
        role='heading'
      >
        {t('match.player.skills')}
      </Text>
      {skills.length === 0 && (
        <Text variant='subtext'>{t('match.player.noSkills')}</Text>
      )}
      {ordered.length < skills.length && (
        <Text variant='subtext'>{t('match.player.skillsUnseen')}</Text>
      )}
      <Box style={styles.grid}>
        {ordered.map(({ abilityId, level }, index) => {
          const { letter, color } = markOf(heroId, abilityId)
          return (
            <Named
              key={index}
              name={t('match.player.skillAt', {
                skill: skillName(t, abilityId),
                level,
              })}
              style={styles.point}
            >
              <Text
                dense
                variant='caption'
              >
                {level}
              </Text>
              <Text
                bold
                dense
                color={color}
              >
                {letter}
              </Text>
            </Named>
          )
        })}
      </Box>
      {learned.map((abilityId) => {
        const { letter, color } = markOf(heroId, abilityId)
        return (
          <Box
            key={abilityId}
            accessible
            style={styles.row}
          >
            <Text
              bold
              dense
              color={color}
              style={styles.letter}
            >
              {letter}
            </Text>
            <Text
              color={theme.figure}
              style={styles.grow}
            >
              {skillName(t, abilityId)}
            </Text>
            <Text variant='subtext'>
              {abilityOf(abilityId)?.isTalent
                ? t('match.player.talent')
                : points[abilityId]}
            </Text>
          </Box>
        )
      })}
    </Card>
  )
})
