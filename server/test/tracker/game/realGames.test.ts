import { gameViewSchema } from '@lmt/core/api/game'
import { abilityOf } from '@lmt/core/catalogue/abilities'
import { gameView } from '@lmt/core/views/game'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { parseLiveGames } from '../../../src/sources/valve/liveGames'
import { describeWithFeeds } from '../../support/feeds'
import { scoreLog } from '../../support/logScore'
import { gameFrames, recordedPolls, track } from '../../support/replay'

describeWithFeeds('real games', () => {
  test('the log meets every target', () => {
    const scores = scoreLog()
    expect(scores).toHaveLength(15)
    expect(
      scores.filter(({ percent, atLeast }) => !(percent >= atLeast)),
    ).toEqual([])
  })

  test("every recorded game with two teams shows Valve's own figures", () => {
    for (const poll of recordedPolls()) {
      const games = JSON.parse(poll).result.games.filter(
        (game: Record<string, unknown>) => game.radiant_team && game.dire_team,
      )
      const { frames, unreadableIds } = parseLiveGames(poll)
      expect([frames.length, unreadableIds]).toEqual([games.length, []])
      frames.forEach((frame, index) => {
        const { header, detail } = track([frame])
        const view = gameViewSchema.parse(
          gameView({ id: 'match' }, header, detail),
        )
        const { radiant, dire } = games[index].scoreboard ?? {}
        expect(view.killsDire).toBe(dire?.score ?? 0)
        expect(
          view.players.map((player) => [
            player.heroId,
            player.deaths,
            player.netWorth,
          ]),
        ).toEqual(
          [...(radiant?.players ?? []), ...(dire?.players ?? [])].map(
            (player) => [player.hero_id, player.death, player.net_worth],
          ),
        )
        if (view.status === 'draft')
          expect(view.buildings.every(({ alive }) => alive)).toBe(true)
      })
    }
  })

  test('recorded players have about a point a level, until attributes take over', () => {
    const players = parseLiveGames(recordedPolls()[1]!)
      .frames.flatMap((frame) => track([frame]).detail.players)
      .filter(({ level }) => level > 0 && level < 15)
    const whole = players.filter(
      ({ skills, level }) =>
        skills.filter(({ abilityId }) => !abilityOf(abilityId)?.isTalent)
          .length >=
        level - 1,
    )
    expect(whole.length / players.length).toBeGreaterThan(0.95)
  })

  test('repeated and older frames change nothing in a whole game', () => {
    const frames = gameFrames('8944752572')
    const { detail } = track(frames)
    // Before the horn the clock cannot tell an older frame.
    const horn = frames.findIndex(
      (frame) => (frame.scoreboard?.clockSec ?? 0) > 0,
    )
    fc.assert(
      fc.property(fc.array(fc.nat(40), { minLength: 20 }), (lags) => {
        const noisy = frames.flatMap((frame, index) =>
          index < horn
            ? [frame]
            : [frame, frames[index - lags[index % lags.length]!]!],
        )
        expect(track(noisy).detail).toEqual(detail)
      }),
      { numRuns: 3 },
    )
  })
})
