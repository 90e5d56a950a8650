import { cursorOf } from '@lmt/core/feed/fold'
import { updateMessage } from '@lmt/core/feed/messages'
import { beforeAll, expect, it } from 'vitest'
import { Story } from '../store/story'
import { describeWithPrograms } from '../support/needs'
import { startNginx } from '../support/nginx'
import { until } from '../support/until'
import { serveStore, type Served } from './serve'

describeWithPrograms('nginx')('behind deploy/nginx.conf', () => {
  const story = new Story().startGame().play(3)
  let backends: Served[]
  let nginx: Awaited<ReturnType<typeof startNginx>>
  const reached: string[] = []
  const timesReached = (path: string) =>
    reached.filter((url) => url === path).length
  function save() {
    const matches = [story.change()]
    return Promise.all(backends.map((backend) => backend.commit({ matches })))
  }

  beforeAll(async () => {
    backends = [await serveStore(), await serveStore()]
    for (const { app } of backends)
      app.server.prependListener('request', ({ url }) => reached.push(url!))
    await save()
    nginx = await startNginx([backends[0]!.url, backends[1]!.url])
    return async () => {
      await nginx.close()
      await Promise.all(backends.map((backend) => backend.close()))
    }
  })

  it('answers a crowd of installs from its cache', async () => {
    const path = `/matches/${story.id}/feed`
    const ask = async () =>
      (await nginx.get(path, { 'x-install-id': crypto.randomUUID() })).text()
    const bodies = await Promise.all(Array.from({ length: 100 }, ask))
    expect(new Set(bodies).size).toBe(1)
    expect(timesReached(path)).toBeLessThan(20)
  })

  it("never hands a client its last poll's reply once that has expired", async () => {
    const path = `/matches/${story.id}/feed?after=${cursorOf(story.state)}`
    expect((await nginx.lean(updateMessage, path)).revisions).toEqual([])
    const askedAt = Date.now()
    story.play(1)
    await save()
    // nginx counts whole seconds, so it keeps a reply for less than two.
    await until(() => Date.now() > askedAt + 2100)
    expect((await nginx.lean(updateMessage, path)).revisions).toHaveLength(1)
  })

  it('gives each client a coding that it takes', async () => {
    for (const coding of ['br', 'gzip', 'identity', 'br']) {
      const response = await nginx.get(`/games/${story.gameId}`, {
        'accept-encoding': coding,
      })
      expect(response.headers.get('content-encoding') ?? 'identity').toBe(
        coding,
      )
      expect(await response.json()).toMatchObject({ id: story.gameId })
    }
  })

  it('keeps nothing that is marked no-store, and hides the metrics', async () => {
    for (let tries = 0; tries < 3; tries++) await nginx.get('/health?again')
    expect(timesReached('/health?again')).toBe(3)
    expect((await nginx.get('/metrics')).status).toBe(404)
  })

  it('goes on when a backend is gone', async () => {
    await backends.pop()!.close()
    for (const path of [
      '/live',
      '/live/feed',
      `/matches/${story.id}`,
      `/matches/${story.id}/history`,
      `/games/${story.gameId}/fold`,
    ])
      expect((await nginx.get(path)).status).toBe(200)
  })
})
