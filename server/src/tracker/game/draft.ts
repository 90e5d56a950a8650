import {
  captainsModeTurns,
  TEAM_SIZE,
  type DraftTurn,
} from '@lmt/core/game/draft'
import { NO_HERO, type DraftStep, type GameDetail } from '@lmt/core/model/game'
import { SIDES, type Side } from '@lmt/core/model/series'
import type { Scoreboard } from '../../sources/frames'

type Draft = Pick<GameDetail, 'draft' | 'firstToDraft' | 'draftStepsSeen'>

const sameTurn = (a: DraftTurn, b: DraftTurn): boolean =>
  a.side === b.side && a.isPick === b.isPick
const sameStep = (a: DraftStep, b: DraftStep): boolean =>
  a.heroId === b.heroId && sameTurn(a, b)

const listedSteps = (board: Scoreboard): DraftStep[] =>
  SIDES.flatMap((side) => [
    ...board[side].bans.map((heroId) => ({
      heroId,
      side,
      isPick: false,
      order: null,
    })),
    ...board[side].picks.map((heroId) => ({
      heroId,
      side,
      isPick: true,
      order: null,
    })),
  ])

/** Null unless the steps make the start of a Captains Mode draft, in the order that we know so far. */
function inCaptainsMode(steps: DraftStep[], first: Side): DraftStep[] | null {
  const left = [...steps]
  const ordered: DraftStep[] = []
  for (const [order, turn] of captainsModeTurns(first)
    .slice(0, steps.length)
    .entries()) {
    const index = left.findIndex((step) => sameTurn(step, turn))
    const step = left[index]
    if (!step || (step.order ?? order) !== order) return null
    left.splice(index, 1)
    ordered.push({ ...step, order })
  }
  return left.length === 0 ? ordered : null
}

/** In any mode, steps that arrive from one list at a time show their own order. */
function stepsSeen(
  { draft, draftStepsSeen }: Draft,
  added: DraftStep[],
  isDrafting: boolean,
): number {
  const isSeen =
    (isDrafting || draft.length > 0) &&
    draftStepsSeen === draft.length &&
    added.every((step) => sameTurn(step, added[0] ?? step))
  return draftStepsSeen + (isSeen ? added.length : 0)
}

function withSteps(
  held: Draft,
  added: DraftStep[],
  isDrafting: boolean,
): Draft {
  const draftStepsSeen = stepsSeen(held, added, isDrafting)
  const seen = [...held.draft, ...added].map((step, order) => ({
    ...step,
    order: order < draftStepsSeen ? order : null,
  }))
  // A finished draft reads the same whoever began, so only one under way tells who did.
  const candidates = held.firstToDraft
    ? [held.firstToDraft]
    : isDrafting
      ? SIDES
      : []
  const [reading, rival] = candidates.flatMap((firstToDraft) => {
    const draft = inCaptainsMode(seen, firstToDraft)
    return draft ? { draft, firstToDraft } : []
  })
  return {
    draftStepsSeen,
    ...(reading && !rival ? reading : { draft: seen, firstToDraft: null }),
  }
}

/** A list that is no shorter than ours and lacks one of our steps shows that a junk frame added it. */
function upToRefuted(held: Draft, listed: DraftStep[]): Draft {
  const count = (steps: DraftStep[], turn: DraftTurn): number =>
    steps.filter((step) => sameTurn(step, turn)).length
  const end = held.draft.findIndex(
    (step) =>
      !listed.some((other) => sameStep(other, step)) &&
      count(listed, step) >= count(held.draft, step),
  )
  if (end < 0) return held
  return {
    draft: held.draft.slice(0, end),
    firstToDraft: end > 0 ? held.firstToDraft : null,
    draftStepsSeen: Math.min(held.draftStepsSeen, end),
  }
}

/** Some games list no picks, but the players' heroes tell them. */
function unlistedPicks(board: Scoreboard, draft: DraftStep[]): DraftStep[] {
  return SIDES.flatMap((side) => {
    const picked = draft
      .filter((step) => step.isPick && step.side === side)
      .map(({ heroId }) => heroId)
    return board[side].players
      .filter(({ heroId }) => heroId !== NO_HERO && !picked.includes(heroId))
      .slice(0, Math.max(TEAM_SIZE - picked.length, 0))
      .map(({ heroId }) => ({ heroId, side, isPick: true, order: null }))
  })
}

function withUnlistedPicks(held: Draft, board: Scoreboard): Draft {
  const picks = unlistedPicks(board, held.draft)
  if (picks.length === 0) return held
  // A side's one missing pick is its last. Of several, the order is not known.
  const areLastPicks =
    new Set(picks.map(({ side }) => side)).size === picks.length
  return areLastPicks
    ? withSteps(held, picks, false)
    : { ...held, draft: [...held.draft, ...picks] }
}

/** A frame that lacks its lists takes nothing away. */
export function advanceDraft(
  { draft, firstToDraft, draftStepsSeen }: Draft,
  board: Scoreboard,
  isDrafting: boolean,
): Draft {
  const listed = listedSteps(board)
  const held = upToRefuted({ draft, firstToDraft, draftStepsSeen }, listed)
  const added = listed.filter(
    (step) => !held.draft.some((known) => sameStep(known, step)),
  )
  const next = added.length > 0 ? withSteps(held, added, isDrafting) : held
  return isDrafting ? next : withUnlistedPicks(next, board)
}
