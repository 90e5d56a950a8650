import { sql } from 'kysely'
import { afterAll, beforeAll, expect, test, vi } from 'vitest'
import { WRITE_LIMITS } from '../../src/alerts/installs/writeLimits'
import { withAlertTables } from '../../src/alerts/tables'
import { createLog } from '../../src/runtime/log'
import { createScriptedSource } from '../../src/sources/scripted'
import { startTestBackend, testSettings } from '../support/backend'
import { describeOnBothOnDisk } from '../support/databases'
import { fanOf, SETTINGS } from './support/fans'

describeOnBothOnDisk('the install routes', (newDatabase) => {
  let backend: Awaited<ReturnType<typeof startTestBackend>>
  const logLines: string[] = []
  const newFan = () => fanOf(backend.url)
  const db = () => withAlertTables(backend.context.db)

  beforeAll(async () => {
    const source = createScriptedSource()
    source.addMatch()
    const log = createLog(testSettings({ LOG_LEVEL: 'debug' }), {
      write: (line) => logLines.push(line),
    })
    backend = await startTestBackend({ source, log, env: await newDatabase() })
    await vi.waitFor(() => backend.json('/teams/1002'), 30_000)
  })
  afterAll(() => backend.stop())

  test('follows are saved, switched and removed, for that install alone', async () => {
    const [fan, other] = [newFan(), newFan()]
    await fan.follow('team', '1001')
    await fan.follow('league', '101')
    await fan.follow('team', '1002')
    await fanOf(backend.url, fan.installId.toUpperCase()).follow(
      'team',
      '1001',
      false,
    )
    expect((await fan.unfollow('team', '1002')).status).toBe(204)
    expect((await other.unfollow('league', '101')).status).toBe(204)

    expect(await other.follows()).toEqual([])
    expect(await fan.follows()).toMatchObject([
      {
        targetType: 'team',
        targetId: '1001',
        notify: false,
        name: 'Abyss Wardens',
      },
      {
        targetType: 'league',
        targetId: '101',
        notify: true,
        name: 'Harbor League',
      },
    ])
  })

  test('a token stays when it is left out, goes when null, and is never returned or cached', async () => {
    const fan = newFan()
    const stored = () =>
      db()
        .selectFrom('installs')
        .selectAll()
        .where('id', '=', fan.installId)
        .executeTakeFirst()
    const replies = [
      await fan.install({ pushToken: ' secret\n' }),
      await fan.install({ dataSaver: true, timeFormat: '12h' }),
      await fan.follow('team', '1001'),
      await fan.unfollow('team', '1001'),
    ]
    for (const reply of replies) {
      expect(reply.headers.get('cache-control')).toBe('no-store')
      expect(await reply.text()).not.toContain('secret')
    }
    expect(await stored()).toMatchObject({
      push_token: 'secret',
      data_saver: true,
      time_format: '12h',
    })
    await fan.install({ pushToken: null })
    expect(await stored()).toMatchObject({ push_token: null })
  })

  test('neither token nor install id is logged, even by a failing database', async () => {
    const fan = newFan()
    await sql`alter table installs add check (push_token <> 'doomed-secret')`.execute(
      db(),
    )
    const reply = await fan.install({ pushToken: 'doomed-secret' })
    const said = logLines.join() + (await reply.text())
    expect(said).toContain('A request failed')
    expect(said).not.toMatch(new RegExp(`secret|${fan.installId}`))
  })

  const follow = { targetType: 'team', targetId: '1001', notify: true }
  test.each([
    ['/follows', { ...follow, targetType: 'player' }, 400, 'targetType'],
    ['/follows', { ...follow, targetId: '10\u000001' }, 400, 'targetId'],
    ['/follows', { ...follow, notify: 'yes' }, 400, 'notify'],
    ['/follows', { ...follow, targetId: '101' }, 404, 'No team has the id 101'],
    ['/follows', undefined, 400, 'Body'],
    ['/install', { ...SETTINGS, timeFormat: '13h' }, 400, 'timeFormat'],
    ['/install', { ...SETTINGS, pushToken: 'a\0b' }, 400, 'pushToken'],
    [
      '/install',
      { ...SETTINGS, pushToken: 'x'.repeat(17_000) },
      413,
      'too large',
    ],
  ])(
    'bad input %#: PUT %s names its cause',
    async (path, body, status, cause) => {
      const reply = await newFan().call('PUT', path, body)
      expect(reply.status).toBe(status)
      expect(await reply.text()).toContain(cause)
    },
  )

  test.each(['', 'me', "' or 1=1"])(
    'the install id %j is refused',
    async (id) => {
      const fan = fanOf(backend.url, id)
      for (const reply of [
        await fan.install(),
        await fan.follow('team', '1001'),
        await fan.unfollow('team', '1001'),
      ]) {
        expect(await reply.json()).toMatchObject({
          statusCode: 400,
          message: 'x-install-id: must be a UUID',
        })
      }
    },
  )

  test('the 501st follow is refused, also in a race, and the 500 can still be switched', async () => {
    const fan = newFan()
    await fan.install()
    await sql`insert into follows (install_id, target_type, target_id, notify)
      select ${fan.installId}, 'team', n, true from generate_series(1, 499) n`.execute(
      db(),
    )
    const ids = ['1001', '1002']
    const replies = await Promise.all(ids.map((id) => fan.follow('team', id)))
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409])
    expect(await replies.find(({ ok }) => !ok)!.text()).toContain('500 follows')
    expect(
      (await fan.follow('team', ids[replies.findIndex(({ ok }) => ok)]!, false))
        .status,
    ).toBe(200)
    expect(await fan.follows()).toHaveLength(500)
  })

  test('a flood of writes is refused, but not its polls or its neighbours', async () => {
    const fan = newFan()
    const write = () =>
      backend.app.inject({
        method: 'DELETE',
        url: '/follows/team/1',
        headers: { 'x-install-id': fan.installId },
      })
    await Promise.all(Array.from({ length: WRITE_LIMITS.install }, write))

    const refusal = await fan.install()
    expect(refusal.status).toBe(429)
    expect(Number(refusal.headers.get('retry-after'))).toBeGreaterThan(0)
    expect(await refusal.text()).toContain('Too many writes from this install')
    expect((await fan.call('GET', '/live')).status).toBe(200)
    expect((await fan.call('POST', '/demo/pushes', {})).status).toBe(200)
    expect((await newFan().install()).status).toBe(200)
  })
})
