import {
  captainsModeTurns,
  TEAM_SIZE,
  type DraftTurn,
} from '@lmt/core/game/draft'
import { NO_HERO, type DraftStep, type GameDetail } from '@lmt/core/model/game'
import { SIDES, type Side } from '@lmt/core/model/series'
import type { Scoreboard } from '../../sources/frames'

type Draft = Pick<GameDetail, 'draft' | 'firstToDraft'>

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
function asSeen(held: DraftStep[], added: DraftStep[]): DraftStep[] {
  const isKnown =
    held.every(({ order }) => order !== null) &&
    added.every((step) => sameTurn(step, added[0] ?? step))
  return [
    ...held,
    ...added.map((step, index) => ({
      ...step,
      order: isKnown ? held.length + index : null,
    })),
  ]
}

function withSteps(
  held: Draft,
  added: DraftStep[],
  isDrafting: boolean,
): Draft {
  // A finished draft reads the same whoever began, so only one under way tells who did.
  const candidates = held.firstToDraft
    ? [held.firstToDraft]
    : isDrafting
      ? SIDES
      : []
  const readings = candidates.flatMap((firstToDraft) => {
    const draft = inCaptainsMode([...held.draft, ...added], firstToDraft)
    return draft ? { draft, firstToDraft } : []
  })
  if (readings[0] && readings.length === 1) return readings[0]
  const wasWatched = isDrafting || held.draft.length > 0
  return {
    draft: wasWatched ? asSeen(held.draft, added) : added,
    firstToDraft: null,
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

/** The draft only grows: a frame that lacks its lists takes nothing away. */
export function advanceDraft(
  held: Draft,
  board: Scoreboard,
  isDrafting: boolean,
): Draft {
  const added = listedSteps(board).filter(
    (step) => !held.draft.some((known) => sameStep(known, step)),
  )
  const listed = added.length > 0 ? withSteps(held, added, isDrafting) : held
  const unlisted = isDrafting ? [] : unlistedPicks(board, listed.draft)
  // A side's one missing pick is its last. Of several, the order is not known.
  const areLastPicks =
    new Set(unlisted.map(({ side }) => side)).size === unlisted.length
  const { draft, firstToDraft } =
    unlisted.length > 0 && areLastPicks && listed.firstToDraft
      ? withSteps(listed, unlisted, false)
      : { ...listed, draft: [...listed.draft, ...unlisted] }
  return { draft, firstToDraft }
}
