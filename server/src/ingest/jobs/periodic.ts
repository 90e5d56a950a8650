// The routes that are simply read whole, every period.
import type { MatchSource } from '../../sources/source'
import {
  trackLeagues,
  trackLinks,
  trackLive,
} from '../../tracker/series/tracker'
import type { Job } from './job'

export const DAILY = 17_280

export const liveGamesJob = (source: MatchSource): Job => ({
  name: 'liveGames',
  period: 1,
  retry: 1,
  async fetch(_tracker, now) {
    const games = await source.liveGames(now)
    return { step: (tracker, tick) => trackLive(tracker, games, tick) }
  },
})

export const seriesLinksJob = (source: MatchSource): Job => ({
  name: 'seriesLinks',
  period: 6,
  retry: 6,
  async fetch(_tracker, now) {
    const links = await source.seriesLinks(now)
    return { step: (tracker, tick) => trackLinks(tracker, links, tick) }
  },
})

export const leaguesJob = (source: MatchSource): Job => ({
  name: 'leagues',
  period: 720,
  retry: 6,
  async fetch(_tracker, now) {
    const leagues = await source.leagues(now)
    return { step: (tracker, tick) => trackLeagues(tracker, leagues, tick) }
  },
})

export const proNamesJob = (source: MatchSource): Job => ({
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
