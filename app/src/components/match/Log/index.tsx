import { gameLog, type LogEntry } from '@lmt/core/game/log'
import type { GameDetail } from '@lmt/core/model/game'
import {
  memo,
  useCallback,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react'
import { FlatList, useWindowDimensions } from 'react-native'
import type { Spot } from '../../../functions/replay'
import { useStrings } from '../../../hooks/useStrings'
import type { TeamNames } from '../../../hooks/useTeamNames'
import { Box } from '../../ui/Box'
import { Chip } from '../../ui/Chip'
import { Notice } from '../../ui/Notice'
import { Filters, type Filter } from './Filters'
import { LogRow } from './LogRow'
import { styles } from './styles'

const AT_TOP_WITHIN = 8
/** Rows of one height need no measuring, and cannot move when a fight updates. */
const ROW_HEIGHT = 50
/** A jump lands this long before a fight's first death, in time to see it start. */
const FIGHT_LEAD_IN_SEC = 10

interface Props {
  detail: GameDetail
  teams: TeamNames
  onJump(spot: Spot): void
}

/** A row of known height needs no view around it. */
const BareCell = ({ children }: PropsWithChildren): ReactNode => children

/** Most polls bring no event and no purchase. */
const isSameLog = (a: Props, b: Props): boolean =>
  a.teams === b.teams &&
  a.onJump === b.onJump &&
  a.detail.events === b.detail.events &&
  a.detail.players.length === b.detail.players.length &&
  a.detail.players.every(({ heroId, purchases }, index) => {
    const other = b.detail.players[index]
    return heroId === other?.heroId && purchases === other.purchases
  })

export const Log = memo(function Log({
  detail,
  teams,
  onJump,
}: Props): ReactNode {
  const t = useStrings()
  const rowHeight = ROW_HEIGHT * Math.max(useWindowDimensions().fontScale, 1)
  const list = useRef<FlatList<LogEntry>>(null)
  const [filter, setFilter] = useState<Filter>('all')
  // While the fan is scrolled down, newer rows wait behind a button so that nothing moves.
  const [heldIds, setHeldIds] = useState<Set<string> | null>(null)

  const all = gameLog(detail)
  const entries = all.filter(({ type }) => filter === 'all' || type === filter)
  const shown = heldIds ? entries.filter(({ id }) => heldIds.has(id)) : entries
  const radiantHeroIds = detail.players
    .filter(({ side }) => side === 'radiant')
    .map(({ heroId }) => heroId)

  const toTop = useCallback(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false })
    setHeldIds(null)
  }, [])
  const choose = useCallback(
    (next: Filter) => {
      setFilter(next)
      toTop()
    },
    [toTop],
  )
  const jump = useCallback(
    ({ atSec, fight }: LogEntry) => {
      onJump({ clockSec: fight ? atSec - FIGHT_LEAD_IN_SEC : atSec })
      toTop()
    },
    [onJump, toTop],
  )

  // After a rewind, the rows of the moment sought are at the top.
  const total = all.length
  const lastTotal = useRef(total)
  useEffect(() => {
    if (heldIds && total < lastTotal.current) toTop()
    lastTotal.current = total
  }, [heldIds, total, toTop])

  return (
    <Box style={styles.log}>
      <Filters
        chosen={filter}
        onChoose={choose}
      />
      <FlatList
        ref={list}
        testID='log'
        data={shown}
        renderItem={({ item }) => (
          <LogRow
            entry={item}
            teams={teams}
            radiantHeroIds={radiantHeroIds}
            height={rowHeight}
            onPress={jump}
          />
        )}
        CellRendererComponent={BareCell}
        onScroll={({ nativeEvent }) => {
          const isAtTop = nativeEvent.contentOffset.y <= AT_TOP_WITHIN
          setHeldIds((held) =>
            isAtTop ? null : (held ?? new Set(entries.map(({ id }) => id))),
          )
        }}
        getItemLayout={(_, index) => ({
          index,
          length: rowHeight,
          offset: index * rowHeight,
        })}
        scrollEventThrottle={50}
        windowSize={3}
        ListEmptyComponent={
          <Notice
            icon='history'
            message={t(
              filter === 'all' ? 'match.log.empty' : 'match.log.emptyFilter',
            )}
          />
        }
        contentContainerStyle={styles.list}
      />
      {entries.length > shown.length && (
        <Chip
          filled
          icon='arrow-upward'
          label={t('match.log.newer', { total: entries.length - shown.length })}
          onPress={toTop}
          style={styles.newer}
        />
      )}
    </Box>
  )
}, isSameLog)
