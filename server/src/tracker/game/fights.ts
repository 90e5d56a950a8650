import {
  BLANK_EVENT,
  type GameDetail,
  type GameEvent,
} from '@lmt/core/model/game'
import type { Side } from '@lmt/core/model/series'
import sumBy from 'lodash/sumBy'

const FIGHT_DEATHS = 3
const FIGHT_GAP_SEC = 15

type Fights = Pick<GameDetail, 'events' | 'leadBeforeDeaths'>

/** The latest deaths that each followed closely on the one before. One without a time ends the run. */
function latestRun(events: GameEvent[]): GameEvent[] {
  const run: GameEvent[] = []
  for (const kill of events.filter(({ type }) => type === 'kill').reverse()) {
    if (
      kill.earliestSec !== null ||
      (run[0] && run[0].atSec - kill.atSec > FIGHT_GAP_SEC)
    )
      break
    run.unshift(kill)
  }
  return run
}

function winnerOf(kills: GameEvent[], goldSwing: number): Side | null {
  const margin =
    sumBy(kills, ({ side }) => (side === 'radiant' ? 1 : -1)) || goldSwing
  if (margin === 0) return null
  return margin > 0 ? 'radiant' : 'dire'
}

/** Opens or updates the team fight that the last `newKills` kills of `held.events` belong to. */
export function advanceFights(
  held: Fights,
  newKills: number,
  lead: { before: number; now: number },
): Fights {
  if (newKills === 0) return held
  const run = latestRun(held.events)
  const leadBeforeDeaths =
    run.length <= newKills ? lead.before : held.leadBeforeDeaths
  const [first, last] = [run[0], run.at(-1)]
  if (!first || !last || run.length < FIGHT_DEATHS)
    return { ...held, leadBeforeDeaths }

  const goldSwing = lead.now - leadBeforeDeaths
  const fight: GameEvent = {
    ...BLANK_EVENT,
    type: 'teamfight',
    atSec: first.atSec,
    side: winnerOf(run, goldSwing),
    fight: {
      endSec: last.atSec,
      victimHeroIds: run.flatMap(({ victimHeroId }) => victimHeroId ?? []),
      goldSwing,
    },
  }
  const index = held.events.findIndex(
    ({ type, atSec }) => type === 'teamfight' && atSec === first.atSec,
  )
  return {
    events:
      index < 0 ? [...held.events, fight] : held.events.with(index, fight),
    leadBeforeDeaths,
  }
}
