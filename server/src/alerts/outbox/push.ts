import type { Push } from '@lmt/core/api/install'
import type { Series } from '@lmt/core/model/series'
import { MINUTE_MS } from '@lmt/core/time'

/** An alert that could not be sent this soon after its match went live is dropped. */
export const ALERT_LIFETIME_MS = 15 * MINUTE_MS

export const pushFor = (series: Series, liveAt: Date): Push => ({
  matchId: series.id,
  title: `${series.teamA?.name ?? 'TBD'} vs ${series.teamB?.name ?? 'TBD'}`,
  body: `Live now: ${series.league.name}`,
  expiresAt: new Date(liveAt.getTime() + ALERT_LIFETIME_MS).toISOString(),
})
