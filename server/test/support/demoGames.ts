import fc from 'fast-check'
import range from 'lodash/range'
import { fixtureOn } from '../../src/sources/demo/calendar/fixtures'
import { beatAt } from '../../src/sources/demo/calendar/programme'
import { frameAt } from '../../src/sources/demo/frames'
import { Simulation } from '../../src/sources/demo/game/simulation'

export const FIRST_BEAT = beatAt(Date.UTC(2027, 0))

/** The first game on a beat, from its lobby to its last moment. */
export function playDemoGame(beat: number, stepMs = 5000) {
  const fixture = fixtureOn(beat)
  const game = fixture.games[0]!
  const simulation = new Simulation(game)
  const times = [...range(game.opensAt, game.endsAt, stepMs), game.endsAt - 1]
  const frames = times.map((now) => frameAt({ fixture, game }, simulation, now))
  const boards = frames.flatMap(({ scoreboard }) => scoreboard ?? [])
  return { game, simulation, times, frames, boards, last: boards.at(-1)! }
}

export const inAnyDemoGame = (
  check: (played: ReturnType<typeof playDemoGame>) => void,
  numRuns = 12,
) =>
  fc.assert(
    fc.property(
      fc.noShrink(fc.integer({ min: FIRST_BEAT, max: FIRST_BEAT + 1e6 })),
      (beat) => check(playDemoGame(beat)),
    ),
    { numRuns },
  )
