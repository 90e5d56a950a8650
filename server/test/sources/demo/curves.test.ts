import { SIDES } from '@lmt/core/model/series'
import meanBy from 'lodash/meanBy'
import range from 'lodash/range'
import sortBy from 'lodash/sortBy'
import { beforeAll, expect, it } from 'vitest'
import type { Scoreboard } from '../../../src/sources/frames'
import { FIRST_BEAT, playDemoGame } from '../../support/demoGames'
import { describeWithFeeds, FEED_GAME_IDS } from '../../support/feeds'
import { gameFrames } from '../../support/replay'

const FIGURES = ['netWorth', 'gpm', 'xpm', 'level'] as const

const at = (games: Scoreboard[][], minute: number) =>
  games.map((boards) => boards.find(({ clockSec }) => clockSec >= minute * 60)!)

/** The mean for a team's richest player, its second richest, and so on. */
const meanByRank = (
  boards: Scoreboard[],
  figure: (typeof FIGURES)[number],
  rank: number,
) =>
  meanBy(
    boards.flatMap((board) =>
      SIDES.map(
        (side) =>
          sortBy(board[side].players, ({ netWorth }) => -netWorth)[rank]!,
      ),
    ),
    figure,
  )

describeWithFeeds('demo games beside real ones', () => {
  let real: Scoreboard[][]
  let demo: Scoreboard[][]
  beforeAll(() => {
    real = FEED_GAME_IDS.map((id) =>
      gameFrames(id).flatMap(({ scoreboard }) => scoreboard ?? []),
    )
    demo = range(20).map(
      (index) => playDemoGame(FIRST_BEAT + index, 60_000).boards,
    )
  })

  it.each([10, 20, 30])('are within a fifth of them at minute %i', (minute) => {
    const [ours, theirs] = [at(demo, minute), at(real, minute)]
    const kills = (boards: Scoreboard[]) =>
      meanBy(boards, ({ radiant, dire }) => radiant.kills + dire.kills)
    const ratios = [
      { name: 'kills', ratio: kills(ours) / kills(theirs) },
      ...FIGURES.flatMap((figure) =>
        range(5).map((rank) => ({
          name: `${figure} of player ${rank + 1}`,
          ratio:
            meanByRank(ours, figure, rank) / meanByRank(theirs, figure, rank),
        })),
      ),
    ]
    expect(ratios.filter(({ ratio }) => !(Math.abs(ratio - 1) < 0.2))).toEqual(
      [],
    )
  })
})
