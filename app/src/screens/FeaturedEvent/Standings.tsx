import type { StandingsGroup } from '@lmt/core/api/matches'
import sumBy from 'lodash/sumBy'
import { memo, useState, type ReactNode } from 'react'
import { StandingsCard } from '../../components/cards/StandingsCard'
import { SectionTitle } from '../../components/generic/SectionTitle'
import { Chip } from '../../components/ui/Chip'
import { firstRows } from '../../functions/firstRows'
import { useStrings } from '../../hooks/useStrings'
import { styles } from './styles'

/** Any championship fits. An open league's hundreds of teams would bury its matches. */
const ROWS_AT_ONCE = 40

export const Standings = memo(function Standings({
  groups,
}: {
  groups: StandingsGroup[]
}): ReactNode {
  const t = useStrings()
  const [rows, setRows] = useState(ROWS_AT_ONCE)
  const hidden = sumBy(groups, ({ standings }) => standings.length) - rows
  return (
    <>
      <SectionTitle title={t('browse.event.standings')} />
      {firstRows(groups, rows).map((group) => (
        <StandingsCard
          key={group.name}
          group={group}
        />
      ))}
      {hidden > 0 && (
        <Chip
          icon='expand-more'
          label={t('browse.event.moreTeams', { total: hidden })}
          onPress={() => setRows(rows + ROWS_AT_ONCE)}
          style={styles.more}
        />
      )}
    </>
  )
})
