import { format } from 'prettier'
import { expect, it, onTestFinished } from 'vitest'
import { packagePath } from '../../src/paths'
import { FAST_POLLS, startTestBackend } from '../support/backend'

it('docs/openapi.json is current (renew it with `npx vitest run openapi -u`)', async () => {
  // With a key and a resolver, it has every route of a real backend and none of the demo's.
  const { app, stop } = await startTestBackend({
    env: {
      STEAM_API_KEY: 'key',
      DOTA_WEB_API_URL: FAST_POLLS.STEAM_API_URL,
      MEDIA_RESOLVER: process.execPath,
    },
  })
  onTestFinished(stop)
  const text = await format(JSON.stringify(app.swagger()), { parser: 'json' })
  await expect(text).toMatchFileSnapshot(packagePath('docs/openapi.json'))
})
