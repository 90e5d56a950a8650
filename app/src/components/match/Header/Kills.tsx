import { memo, type ReactNode } from 'react'
import { useStrings } from '../../../hooks/useStrings'
import { theme } from '../../../themes'
import { Text } from '../../ui/Text'
import { styles } from './styles'

interface Props {
  radiant: number
  dire: number
  radiantWins: number
  direWins: number
}

/** The game's kills, under the series score. */
export const Kills = memo(function Kills({
  radiant,
  dire,
  radiantWins,
  direWins,
}: Props): ReactNode {
  const t = useStrings()
  return (
    <>
      <Text
        dense
        variant='caption'
      >
        {t('match.header.series', { a: radiantWins, b: direWins })}
      </Text>
      <Text
        bold
        dense
        aria-label={t('common.card.kills', { a: radiant, b: dire })}
        color={theme.subtext}
        style={styles.figures}
      >
        <Text
          bold
          dense
          color={theme.radiant}
          style={styles.figures}
        >
          {radiant}
        </Text>
        {' : '}
        <Text
          bold
          dense
          color={theme.dire}
          style={styles.figures}
        >
          {dire}
        </Text>
      </Text>
    </>
  )
})
