import type { Series } from '@lmt/core/model/series'
import range from 'lodash/range'
import { memo, type ReactNode } from 'react'
import { useAccent } from '../../../hooks/useAccent'
import { useStrings } from '../../../hooks/useStrings'
import { theme } from '../../../themes'
import { Box } from '../../ui/Box'
import { Text } from '../../ui/Text'
import { Touchable } from '../../ui/Touchable'
import { styles } from './styles'

const ROOMY_GAMES = 3

interface ChoiceProps {
  number: number
  hasStats: boolean
  isChosen: boolean
  isNarrow: boolean
  onPick(number: number): void
}

const Choice = memo(function Choice({
  number,
  hasStats,
  isChosen,
  isNarrow,
  onPick,
}: ChoiceProps): ReactNode {
  const t = useStrings()
  const accent = useAccent()
  return (
    <Touchable
      role='radio'
      aria-checked={isChosen}
      aria-label={t(hasStats ? 'common.game' : 'match.gameWithoutStats', {
        number,
      })}
      onPress={() => onPick(number)}
      style={styles.target}
    >
      <Box
        style={[
          styles.pill,
          isNarrow && styles.narrow,
          isChosen && { backgroundColor: accent },
        ]}
      >
        <Text
          bold
          dense
          variant='subtext'
          color={isChosen ? theme.onColor : theme.figure}
          style={!hasStats && styles.withoutStats}
        >
          {t('match.gameShort', { number })}
        </Text>
      </Box>
    </Touchable>
  )
})

interface Props extends Pick<ChoiceProps, 'onPick'> {
  series: Series
  chosen: number | undefined
}

/** Only the games that have begun, so that it never gives away how long the series ran. */
export function GamePicker({
  series: { games, scoreA, scoreB },
  chosen,
  onPick,
}: Props): ReactNode {
  const total =
    games.length > 0
      ? Math.max(scoreA + scoreB, ...games.map(({ number }) => number))
      : 0
  return (
    <Box
      role='radiogroup'
      style={styles.picker}
    >
      {range(1, total + 1, 1).map((number) => (
        <Choice
          key={number}
          number={number}
          hasStats={games.some(
            (game) => game.number === number && game.startedAt !== null,
          )}
          isChosen={number === chosen}
          isNarrow={total > ROOMY_GAMES}
          onPick={onPick}
        />
      ))}
    </Box>
  )
}
