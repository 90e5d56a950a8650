import type { MatchPage } from '@lmt/core/api/matches'
import { describe, expect, it, onTestFinished } from 'vitest'
import { describeWithPostgres } from '../support/databases'
import { describeWithFeeds, startFeedPlayer } from '../support/feeds'
import { isLeader, startGroup } from '../support/group'
import type { Postgres } from '../support/postgres'
import { startPushRelay } from '../support/pushRelay'
import { until } from '../support/until'
import { expectUnbroken, GAME_ID, gameFrom } from './watch'

/** Two backends follow a real game, whose league a fan has followed since before it went live. */
async function startMidGame(postgres: Postgres) {
  const player = await startFeedPlayer({
    game: GAME_ID,
    clock: -3600,
    speed: 0,
  })
  const relay = await startPushRelay()
  const group = await startGroup({
    ...player.env,
    DATABASE_URL: await postgres.createDatabase(),
    PUSH_WEBHOOK_URL: relay.url,
    SOURCE_POLL_MS: '50',
  })
  onTestFinished(async () => {
    await group.close()
    await Promise.all([player.close(), relay.stop()])
  })

  const { follower } = group
  const { leagueId } = (await until(
    async () => (await follower.json<MatchPage>('/matches')).matches[0],
  ))!
  const headers = {
    'x-install-id': crypto.randomUUID(),
    'content-type': 'application/json',
  }
  const put = (path: string, body: object) =>
    fetch(follower.url + path, {
      method: 'PUT',
      headers,
      body: JSON.stringify(body),
    })
  await put('/install', {
    pushToken: 'secret-token',
    notificationsEnabled: true,
    dataSaver: false,
    timeFormat: '24h',
  })
  await put('/follows', {
    targetType: 'league',
    targetId: leagueId,
    notify: true,
  })

  player.clock({ game: GAME_ID, clock: -20, step: true })
  const before = await gameFrom(follower, 400)
  const pushes = () =>
    relay.calls.filter(({ matchId }) => matchId === before.matchId)
  await until(() => pushes().length)
  return { ...group, before, pushes, installId: headers['x-install-id'] }
}

describeWithFeeds('a group of backends', () => {
  describeWithPostgres('on one PostgreSQL server', (postgres) => {
    describe('mid-game', { timeout: 180_000 }, () => {
      it('has another take over from a killed leader, and repeats no event or alert', async () => {
        const { leader, follower, before, pushes, installId } =
          await startMidGame(postgres())
        expect(await isLeader(follower)).toBe(false)
        await leader.kill()
        await until(() => isLeader(follower))
        await expectUnbroken(
          follower,
          before,
          await gameFrom(follower, before.clockSec + 300),
        )
        expect(pushes()).toHaveLength(1)
        for (const { output } of [leader, follower]) {
          expect(output.stdout + output.stderr).not.toContain(installId)
          expect(output.stdout + output.stderr).not.toContain('secret-token')
        }
      })

      it('deposes a frozen leader, which then only follows', async () => {
        const { leader, follower, before, pushes } =
          await startMidGame(postgres())
        leader.child.kill('SIGSTOP')
        await until(() => isLeader(follower))
        leader.child.kill('SIGCONT')
        await until(async () => !(await isLeader(leader)))
        const { clockSec } = await gameFrom(follower, before.clockSec)
        await expectUnbroken(
          leader,
          before,
          await gameFrom(leader, clockSec + 200),
        )
        expect(pushes()).toHaveLength(1)
      })

      it('serves polls while PostgreSQL restarts, and then catches up', async () => {
        const { leader, follower, before, pushes } =
          await startMidGame(postgres())
        await postgres().stop()
        const { clockSec } = await gameFrom(leader, before.clockSec)
        for (const backend of [leader, follower]) {
          await until(() => backend.output.stdout.includes('Lost the database'))
          for (const path of [
            '/health',
            '/live?new',
            '/live/feed',
            `/matches/${before.matchId}/feed?after=x`,
            `/games/${GAME_ID}?new`,
          ])
            expect((await backend.get(path)).status).toBe(200)
        }

        await postgres().start()
        for (const backend of [leader, follower])
          await expectUnbroken(
            backend,
            before,
            await gameFrom(backend, clockSec + 200),
          )
        expect(pushes()).toHaveLength(1)
        expect(
          await Promise.all([leader.kill('SIGTERM'), follower.kill('SIGTERM')]),
        ).toEqual([0, 0])
      })
    })
  })
})
