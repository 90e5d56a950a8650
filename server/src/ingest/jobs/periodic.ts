// The routes that are simply read whole, every period.
import {
  trackLeagues,
  trackLinks,
  trackLive,
} from '../../tracker/series/tracker'
import type { Job, JobOptions } from './job'

export const DAILY = 17_280

export const liveGamesJob = ({ source }: JobOptions): Job => ({
  name: 'liveGames',
  period: 1,
  retry: 1,
  async fetch(_tracker, now) {
    const games = await source.liveGames(now)
    return { step: (tracker, tick) => trackLive(tracker, games, tick) }
  },
})

export const seriesLinksJob = ({ source }: JobOptions): Job => ({
  name: 'seriesLinks',
  period: 6,
  retry: 6,
  async fetch(_tracker, now) {
    const links = await source.seriesLinks(now)
    return { step: (tracker, tick) => trackLinks(tracker, links, tick) }
  },
})

export const leaguesJob = ({ source }: JobOptions): Job => ({
  name: 'leagues',
  period: 720,
  retry: 6,
  async fetch(_tracker, now) {
    const leagues = await source.leagues(now)
    return { step: (tracker, tick) => trackLeagues(tracker, leagues, tick) }
  },
})

export const proNamesJob = ({ source }: JobOptions): Job => ({
  name: 'proNames',
  period: DAILY,
  retry: 12,
  async fetch() {
    const proNames = await source.proNames()
    return {
      step: (tracker) =>
        proNames.size > 0 ? { ...tracker, proNames } : tracker,
    }
  },
})
