import type { Context, Feature } from '../runtime/context'
import type { Tables } from '../store/tables'
import { createLogoCache } from './logos/cache'
import { logoRoutes } from './logos/routes'
import { listRoutes } from './routes'

export function createBrowse(context: Context): Feature {
  const { onAir, settings } = context
  const db = context.db.withTables<Tables>()
  return {
    async routes(app) {
      await app.register(listRoutes, { db, onAir })
      await app.register(logoRoutes, { db, logos: createLogoCache(settings) })
    },
  }
}
