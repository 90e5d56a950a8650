import {
  BUILDING_KEYS,
  buildingOf,
  type Building,
} from '@lmt/core/game/buildings'
import { aegisHolder } from '@lmt/core/game/buyback'
import type { GameDetail } from '@lmt/core/model/game'
import { SIDES, type GameHeader } from '@lmt/core/model/series'
import difference from 'lodash/difference'
import type { ReactNode } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import { heroName } from '../../../functions/gameNames'
import { beatOf, type MomentClock } from '../../../hooks/useMoment'
import { useStrings } from '../../../hooks/useStrings'
import type { TeamNames } from '../../../hooks/useTeamNames'
import { theme } from '../../../themes'
import { Box } from '../../ui/Box'
import { Card } from '../../ui/Card'
import { Scroll } from '../../ui/Scroll'
import { Text } from '../../ui/Text'
import { styles } from './styles'
import { Respawns, RoshanTimer } from './Timers'

interface Props {
  game: GameHeader
  clock: MomentClock
  detail: GameDetail
  teams: TeamNames
  /** A strip is one line of timers; a column, beside the map, has each label above its value. */
  form: 'strip' | 'list' | 'column'
}

/** What the map cannot draw: who is waiting to respawn, Roshan, and the count of buildings. */
export function MapFacts({
  game,
  clock,
  detail,
  teams,
  form,
}: Props): ReactNode {
  const t = useStrings()
  const beat = beatOf(game, clock)
  const isColumn = form === 'column'
  const respawns = (
    <Scroll
      horizontal={!isColumn}
      style={form === 'list' && styles.deadInList}
      contentContainerStyle={isColumn ? styles.deadDown : styles.deadAcross}
    >
      <Respawns
        players={detail.players}
        beat={beat}
        named={isColumn}
      />
    </Scroll>
  )
  const roshan = (
    <RoshanTimer
      seconds={detail.roshanSec}
      beat={beat}
    />
  )
  if (form === 'strip') {
    return (
      <Card style={styles.strip}>
        {respawns}
        {roshan}
      </Card>
    )
  }

  const holder = aegisHolder(detail.players)
  const standing = difference(BUILDING_KEYS, detail.fallenBuildings).map(
    buildingOf,
  )
  const tally = (kind: Building['kind']): ReactNode =>
    SIDES.map((side) => (
      <Text
        key={side}
        bold
        dense
        color={theme[side]}
      >
        {teams[side].short}{' '}
        {
          standing.filter(
            (building) => building.side === side && building.kind === kind,
          ).length
        }
      </Text>
    ))
  const fact = (
    label: string,
    value: ReactNode,
    inColumn: StyleProp<ViewStyle> = styles.factInColumn,
  ): ReactNode => (
    <Box style={isColumn ? inColumn : styles.fact}>
      <Text
        dense
        variant='subtext'
        style={isColumn ? styles.labelAbove : styles.label}
      >
        {label}
      </Text>
      {value}
    </Box>
  )
  return (
    <Card style={[styles.list, isColumn && styles.column]}>
      {fact(t('match.map.towers'), tally('tower'))}
      {fact(t('match.map.barracks'), tally('barracks'))}
      {fact(t('match.map.roshan'), roshan)}
      {fact(
        t('match.map.aegis'),
        <Text
          bold
          dense
          color={holder ? theme[holder.side] : theme.subtext}
        >
          {holder ? heroName(t, holder.heroId) : '–'}
        </Text>,
      )}
      {fact(t('match.map.respawning'), respawns, styles.restOfColumn)}
    </Card>
  )
}
