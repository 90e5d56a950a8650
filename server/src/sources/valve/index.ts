import type { Settings } from '../../runtime/settings'
import type { MatchSource } from '../source'
import { Host } from './http'
import { parseLeagues } from './leagues'
import { parseLiveGames } from './liveGames'
import { parseResult } from './results'
import { parseSchedules } from './schedules'
import { parseSeriesLinks } from './seriesLinks'
import { parseProNames, parseTeam } from './teams'

// A network is no quicker for a shorter poll period, so timeouts do not scale with it.
const STEAM_TIMEOUT_MS = 8_000
const WEB_TIMEOUT_MS = 20_000

/** Only the live feed spends the key's daily quota: one call a poll, and never a retry within it. */
export function createValveSource(
  settings: Pick<
    Settings,
    'STEAM_API_KEY' | 'STEAM_API_URL' | 'DOTA_WEB_API_URL' | 'SOURCE_POLL_MS'
  >,
): MatchSource {
  const pollMs = settings.SOURCE_POLL_MS
  const steam = new Host({
    baseUrl: settings.STEAM_API_URL,
    key: settings.STEAM_API_KEY,
    timeoutMs: STEAM_TIMEOUT_MS,
    pollMs,
  })
  const web = new Host({
    baseUrl: settings.DOTA_WEB_API_URL,
    timeoutMs: WEB_TIMEOUT_MS,
    pollMs,
  })
  return {
    liveGames: async () =>
      parseLiveGames(await steam.get('IDOTA2Match_570/GetLiveLeagueGames/v1')),
    seriesLinks: async () =>
      parseSeriesLinks(await web.get('IDOTA2League/GetLiveGames/v001')),
    leagues: async () =>
      parseLeagues(await web.get('IDOTA2League/GetLeagueInfoList/v001')),
    async schedules(leagueIds) {
      const text = await web.get('IDOTA2League/GetLeaguesData/v001', {
        league_ids: leagueIds.join(','),
      })
      return parseSchedules(text).filter(({ league }) =>
        leagueIds.includes(league.id),
      )
    },
    async result(leagueId, gameId) {
      const text = await web.get('IDOTA2DPC/GetLeagueMatchMinimal/v001', {
        league_id: leagueId,
        match_id: gameId,
      })
      return parseResult(text, gameId)
    },
    team: async (id) =>
      parseTeam(
        await web.get('IDOTA2Teams/GetSingleTeamInfo/v001', { team_id: id }),
        id,
      ),
    proNames: async () =>
      parseProNames(await web.get('IDOTA2Fantasy/GetProPlayerInfo/v001')),
    abandonCalls() {
      steam.abandonCalls()
      web.abandonCalls()
    },
  }
}
