import type { DraftStep, GameDetail } from '../model/game'
import { SIDES, type Side } from '../model/series'
import { otherSide } from './sides'

export const TEAM_SIZE = 5

/** Since patch 7.40. b is a ban and P a pick; 1 is the team that acts first. */
const CAPTAINS_MODE =
  'b1 b1 b2 b2 b1 b2 b2 P1 P2 b1 b1 b2 P2 P1 P1 P2 P2 P1 b1 b2 b1 b2 P1 P2'.split(
    ' ',
  )

export type DraftTurn = Pick<DraftStep, 'side' | 'isPick'>

export const captainsModeTurns = (first: Side): DraftTurn[] =>
  CAPTAINS_MODE.map((turn) => ({
    side: turn.endsWith('1') ? first : otherSide(first),
    isPick: turn.startsWith('P'),
  }))

export interface DraftSlot extends DraftTurn {
  /** Null while the slot is empty. */
  heroId: number | null
  order: number | null
  /** The round of bans or of picks, from 1. Null with the order. */
  phase: number | null
  isNext: boolean
}

export interface DraftBoard {
  /** In draft order, or Radiant's and then Dire's where the order is not known. */
  bans: DraftSlot[]
  /** Always TEAM_SIZE a side. */
  picks: Record<Side, DraftSlot[]>
  /** Null outside the draft, and while it is not known who began. */
  turn: DraftTurn | null
  isOrdered: boolean
}

type Step = Omit<DraftSlot, 'phase' | 'isNext'>

/** One side's bans or picks, with empty slots after them up to `size`. */
function padded(
  steps: DraftSlot[],
  turn: DraftTurn,
  size: number,
): DraftSlot[] {
  const own = steps.filter(
    ({ side, isPick }) => side === turn.side && isPick === turn.isPick,
  )
  const empty = {
    ...turn,
    heroId: null,
    order: null,
    phase: null,
    isNext: false,
  }
  return [
    ...own,
    ...Array<DraftSlot>(Math.max(size - own.length, 0)).fill(empty),
  ]
}

function withPhases(steps: Step[], nextIndex: number): DraftSlot[] {
  const phases = { bans: 0, picks: 0 }
  return steps.map((step, index) => {
    const kind = step.isPick ? 'picks' : 'bans'
    if (steps[index - 1]?.isPick !== step.isPick) phases[kind]++
    const phase = step.order === null ? null : phases[kind]
    return { ...step, phase, isNext: index === nextIndex }
  })
}

const BANS_A_SIDE = CAPTAINS_MODE.filter((turn) => turn === 'b1').length

/** Only a draft that is under way has empty ban slots: a finished one shows the bans that it had. */
export function draftBoard(
  { draft, firstToDraft }: Pick<GameDetail, 'draft' | 'firstToDraft'>,
  isDrafting: boolean,
): DraftBoard {
  const turns =
    isDrafting && firstToDraft ? captainsModeTurns(firstToDraft) : []
  const toCome = turns
    .map((turn, order) => ({ ...turn, heroId: null, order }))
    .slice(draft.length)
  const slots = withPhases([...draft, ...toCome], draft.length)

  const bans = slots.filter(({ isPick }) => !isPick)
  const isOrdered = bans.length > 0 && bans.every(({ order }) => order !== null)
  const picksOf = (side: Side): DraftSlot[] =>
    padded(slots, { side, isPick: true }, TEAM_SIZE)
  return {
    bans: isOrdered
      ? bans
      : SIDES.flatMap((side) =>
          padded(bans, { side, isPick: false }, isDrafting ? BANS_A_SIDE : 0),
        ),
    picks: { radiant: picksOf('radiant'), dire: picksOf('dire') },
    turn: turns[draft.length] ?? null,
    isOrdered,
  }
}
