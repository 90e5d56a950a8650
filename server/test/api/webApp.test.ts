import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { brotliCompressSync, gzipSync } from 'node:zlib'
import { beforeAll, expect, it } from 'vitest'
import { serveStore, type Served } from './serve'

const PAGE = '<title>The app</title>'
const SCRIPT = '_expo/static/index-abc123.js'
const BROWSER = { accept: 'text/html,*/*' }

let api: Served
beforeAll(async () => {
  const folder = await mkdtemp(join(tmpdir(), 'lmt-web-'))
  const root = join(folder, '.hidden/web')
  await mkdir(join(root, '_expo/static'), { recursive: true })
  await writeFile(join(root, '../secret.txt'), 'secret')
  for (const [name, text] of [
    ['index.html', PAGE],
    [SCRIPT, 'run()'],
  ] as const) {
    await writeFile(join(root, name), text)
    await writeFile(join(root, `${name}.br`), brotliCompressSync(text))
    await writeFile(join(root, `${name}.gz`), gzipSync(text))
  }
  api = await serveStore({}, root)
  return async () => {
    await api.close()
    await rm(folder, { recursive: true })
  }
})

it.each([
  '/',
  '/match/abc',
  '/team/1',
  '/league/2',
  '/event',
  '/find?q=a',
  '/settings/',
])('serves the app at %s, to be revalidated', async (path) => {
  const response = await api.get(path, BROWSER)
  expect(response.status).toBe(200)
  expect(await response.text()).toBe(PAGE)
  expect(response.headers.get('cache-control')).toBe('no-cache')
  const again = {
    ...BROWSER,
    'cache-control': 'max-age=0',
    'if-none-match': response.headers.get('etag'),
  }
  expect((await api.get(path, again)).status).toBe(304)
})

it.each(['/', '/match/abc'])('serves %s to any client', async (path) => {
  expect(await (await api.get(path)).text()).toBe(PAGE)
})

it.each(['br', 'gzip'])(
  'serves hashed files as built with %s, for good',
  async (coding) => {
    const response = await api.get(`/${SCRIPT}`, { 'accept-encoding': coding })
    expect(await response.text()).toBe('run()')
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-encoding': coding,
      'content-type': expect.stringContaining('javascript'),
      'cache-control': expect.stringContaining('immutable'),
      vary: expect.stringMatching(/accept-encoding/i),
    })
  },
)

it("answers a missing file, and a route's own 404, with an error", async () => {
  expect((await api.get('/_expo/static/old.js')).status).toBe(404)
  expect((await api.get('/matches/nothing', BROWSER)).status).toBe(404)
})

it.each(['/..%2fsecret.txt', '/%2e%2e/secret.txt', '/a%00'])(
  'serves nothing outside the build for %s',
  async (path) => {
    const { status } = await api.get(path)
    expect([400, 403, 404]).toContain(status)
  },
)
