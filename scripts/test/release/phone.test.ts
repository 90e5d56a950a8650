import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'
import { expect, it, onTestFinished, vi } from 'vitest'
import { spawnBackend } from '../../../server/test/support/backendProcess'
import { freePort } from '../../../server/test/support/freePort'

it('`npm run phone` serves an app that is pointed at its backend, and stops both', async () => {
  const [backendPort, expoPort] = [await freePort(), await freePort()]
  const home = await mkdtemp(join(tmpdir(), 'lmt-phone-'))
  // It runs in a folder of its own, away from this checkout's .env and data.
  const phone = spawnBackend({
    program: [
      '--import',
      import.meta.resolve('tsx'),
      resolve('scripts/phone.ts'),
    ],
    args: [`--port=${expoPort}`],
    env: {
      PHONE_HOST: '127.0.0.1',
      PORT: String(backendPort),
      HOME: home,
      CI: '1',
    },
  })
  onTestFinished(async () => {
    await phone.kill('SIGTERM')
    await rm(home, { recursive: true })
  })

  const manifest = await vi.waitFor(
    async () => {
      const reply = await fetch(`http://127.0.0.1:${expoPort}`, {
        headers: { 'expo-platform': 'android', accept: 'application/json' },
      })
      return reply.json()
    },
    { timeout: 120_000, interval: 500 },
  )
  const { apiUrl } = manifest.extra.expoClient.extra
  expect(apiUrl).toBe(`http://127.0.0.1:${backendPort}`)
  expect((await fetch(`${apiUrl}/health`)).status).toBe(200)
  const bundle = await fetch(manifest.launchAsset.url)
  expect(bundle.status).toBe(200)
  expect(await bundle.text()).toContain('No live matches right now')

  expect(await phone.kill('SIGTERM')).toBe(0)
  await expect(fetch(apiUrl)).rejects.toThrow()
  await expect(fetch(manifest.launchAsset.url)).rejects.toThrow()
})
