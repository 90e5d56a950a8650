import { EMPTY_MATCH, revise } from '@lmt/core/feed/fold'
import type { Series } from '@lmt/core/model/series'
import { createApp } from '../../../src/api/app'
import { createBrowse } from '../../../src/browse'
import { packagePath } from '../../../src/paths'
import { openTestContext } from '../../support/backend'

function changeOf(series: Series) {
  const revision = revise(EMPTY_MATCH, { series, game: null }, Date.now())!
  return {
    state: revision.state,
    revisions: [revision],
    notes: {},
    nodeKey: null,
    alerts: false,
  }
}

/** The browse routes on a database that holds only what the caller stores. */
export async function openShelf(env = {}) {
  const foundation = await openTestContext({ env })
  const features = [createBrowse(foundation.context)]
  const app = await createApp(foundation, features, packagePath('dist/web'))
  const get = (url: string, query?: Record<string, string>) =>
    app.inject({ url, query })
  return {
    foundation,
    get,
    async json(url: string, query?: Record<string, string>) {
      const reply = await get(url, query)
      if (reply.statusCode !== 200) throw new Error(`${url}: ${reply.body}`)
      return reply.json()
    },
    store: ({ matches = [] as Series[], ...names }) =>
      foundation.commit({ ...names, matches: matches.map(changeOf) }),
    async close() {
      await app.close()
      await foundation.close()
    },
  }
}
