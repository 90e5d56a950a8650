// Scores the derived log against what the games' replays say.
import { abilityOf } from '@lmt/core/catalogue/abilities'
import type { GameView } from '@lmt/core/api/game'
import { gameView } from '@lmt/core/views/game'
import sumBy from 'lodash/sumBy'
import { parseLiveGames } from '../../src/sources/valve/liveGames'
import { FEED_GAME_IDS, readTruth } from './feedPlayer'
import { gameFrames, POLL_MS, recordedPolls, track } from './replay'
import type { Truth } from './truth'

/** Both clocks are cut to whole seconds. */
const ONE_POLL_SEC = POLL_MS / 1000 + 1
const BIG_PURCHASE = 2000
const XP_TOLERANCE = 1000

type Tally = [right: number, of: number]
type Timed = { atSec: number }
type Logged = GameView['log'][number]

export interface Score {
  name: string
  percent: number
  of: number
  atLeast: number
}

/** Pairs each true event with at most one logged within a poll of it. The feed's clock is 0 before the horn. */
function pair<T extends Timed>(
  truths: T[],
  log: Logged[],
  isSame: (truth: T, logged: Logged) => boolean,
): [T, Logged][] {
  const left = log.toReversed()
  return truths.flatMap((truth): [T, Logged][] => {
    const index = left.findIndex(
      (logged) =>
        isSame(truth, logged) &&
        Math.abs(logged.atSec - Math.max(truth.atSec, 0)) <= ONE_POLL_SEC,
    )
    return index < 0 ? [] : [[truth, left.splice(index, 1)[0] as Logged]]
  })
}

const share = <T>(
  all: T[],
  isRight: (value: T, index: number) => boolean,
): Tally => [all.filter(isRight).length, all.length]

/** A missing event and a surplus one both count against it. */
const onceEach = (
  pairs: unknown[],
  truths: unknown[],
  log: unknown[],
): Tally => [pairs.length, truths.length + log.length - pairs.length]

function tallies(
  truth: Truth,
  view: GameView,
): [name: string, atLeast: number, tally: Tally][] {
  const logOf = (type: Logged['type']): Logged[] =>
    view.log.filter((event) => event.type === type)
  const deaths = pair(
    truth.kills,
    logOf('kill'),
    (a, b) => a.victimHeroId === b.victimHeroId,
  )
  const named = deaths.filter(([, logged]) => logged.heroId !== undefined)
  const buildings = pair(
    truth.buildings,
    logOf('building'),
    (a, b) => a.buildingKey === b.buildingKey,
  )
  const roshans = pair(truth.roshans, logOf('roshan'), () => true)
  const buybacks = pair(
    truth.buybacks,
    logOf('buyback'),
    (a, b) => a.heroId === b.heroId,
  )
  const sameItem = (a: Truth['purchases'][number], b: Logged): boolean =>
    a.heroId === b.heroId && a.itemId === b.itemId
  const big = truth.purchases.filter(
    ({ visible, cost }) => visible && cost >= BIG_PURCHASE,
  )
  // An item that waited in the backpack shows late, but it was bought all the same.
  const isReal = (logged: Logged): boolean =>
    truth.purchases.filter(
      (bought) =>
        sameItem(bought, logged) && bought.atSec <= logged.atSec + ONE_POLL_SEC,
    ).length >=
    logOf('purchase').filter(
      (other) =>
        other.heroId === logged.heroId &&
        other.itemId === logged.itemId &&
        other.atSec <= logged.atSec,
    ).length
  const overlap = (a: Truth['teamfights'][number], b: Logged): boolean =>
    a.startSec <= (b.fight?.endSec ?? b.atSec) && b.atSec <= a.endSec
  const skillPicks = truth.players.flatMap(({ heroId, skillOrder }) => {
    const logged = view.players.find(
      (player) => player.heroId === heroId,
    )?.skillOrder
    return skillOrder.map((abilityId, place) => logged?.[place] === abilityId)
  })
  return [
    ['Deaths, once each', 100, onceEach(deaths, truth.kills, logOf('kill'))],
    [
      'Buildings, once each',
      100,
      onceEach(buildings, truth.buildings, logOf('building')),
    ],
    [
      'Roshan, once each',
      100,
      onceEach(roshans, truth.roshans, logOf('roshan')),
    ],
    [
      'Draft steps in order',
      100,
      share(truth.draft, (step) =>
        (step.isPick ? view.picks : view.bans).some(
          ({ heroId, side, order }) =>
            heroId === step.heroId &&
            side === step.side &&
            order === step.order,
        ),
      ),
    ],
    ['Killers named', 80, [named.length, truth.kills.length]],
    [
      'Named killers right',
      99,
      share(named, ([a, b]) => a.heroId === b.heroId),
    ],
    ['Buybacks found', 95, [buybacks.length, truth.buybacks.length]],
    ['Logged buybacks real', 95, [buybacks.length, logOf('buyback').length]],
    [
      'Team fights found',
      85,
      share(truth.teamfights, (a) =>
        logOf('teamfight').some((b) => overlap(a, b)),
      ),
    ],
    [
      'Logged team fights real',
      80,
      share(logOf('teamfight'), (b) =>
        truth.teamfights.some((a) => overlap(a, b)),
      ),
    ],
    [
      'Visible purchases of 2,000 or more found',
      95,
      [pair(big, logOf('purchase'), sameItem).length, big.length],
    ],
    ['Logged purchases real', 98, share(logOf('purchase'), isReal)],
    ['Skill picks in the right place', 95, share(skillPicks, Boolean)],
    [
      'XP graph minutes within 1,000',
      95,
      share(truth.xpDiffByMinute, (xp, minute) =>
        view.graph.some(
          (point) =>
            point.minute === minute &&
            Math.abs(point.xpDiff - xp) <= XP_TOLERANCE,
        ),
      ),
    ],
  ]
}

function recordedSkillTally(): Tally {
  const frames = recordedPolls().flatMap((poll) => parseLiveGames(poll).frames)
  const players = [...new Set(frames.map(({ id }) => id))]
    .flatMap(
      (id) => track(frames.filter((frame) => frame.id === id)).detail.players,
    )
    .filter(({ level }) => level > 0)
  return share(
    players,
    ({ skills, level }) =>
      skills.filter(({ abilityId }) => !abilityOf(abilityId)?.isTalent)
        .length <= level,
  )
}

export function scoreLog(): Score[] {
  const rows = FEED_GAME_IDS.flatMap((id) => {
    const { header, detail } = track(gameFrames(id))
    return tallies(readTruth(id), gameView({ id: 'scored' }, header, detail))
  })
  rows.push([
    'Recorded players with no more points than levels',
    100,
    recordedSkillTally(),
  ])
  return [...new Map(rows.map(([name, atLeast]) => [name, atLeast]))].map(
    ([name, atLeast]) => {
      const own = rows
        .filter((row) => row[0] === name)
        .map(([, , tally]) => tally)
      const of = sumBy(own, ([, all]) => all)
      return {
        name,
        atLeast,
        of,
        percent: (100 * sumBy(own, ([right]) => right)) / of,
      }
    },
  )
}
