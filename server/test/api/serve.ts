import { createApp } from '../../src/api/app'
import type { Environment } from '../../src/runtime/settings'
import type { Story } from '../store/story'
import { openTestContext } from '../support/backend'
import { clientOf } from '../support/client'

/** The routes over a store that the test writes to by hand. */
export async function serveStore(
  env: Environment = {},
  webRoot = import.meta.dirname,
) {
  const foundation = await openTestContext({ env })
  const app = await createApp(foundation, [], webRoot)
  const url = await app.listen({ host: '127.0.0.1', port: 0 })
  return {
    ...foundation,
    ...clientOf(url),
    app,
    url,
    save: (...stories: Story[]) =>
      foundation.commit({ matches: stories.map((story) => story.change()) }),
    async close() {
      app.server.closeAllConnections()
      await app.close()
      await foundation.close()
    },
  }
}

export type Served = Awaited<ReturnType<typeof serveStore>>
