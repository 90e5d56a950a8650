import type { NavigatorScreenParams } from '@react-navigation/native'

export type LiveStackParams = { matches: undefined; event: undefined }

export type SettingsStackParams = { options: undefined; about: undefined }

export type TabParams = {
  live: NavigatorScreenParams<LiveStackParams> | undefined
  schedule: { segment?: 'upcoming' | 'recent' } | undefined
  search: undefined
  following: undefined
  settings: NavigatorScreenParams<SettingsStackParams> | undefined
}

export type RootParams = {
  tabs: NavigatorScreenParams<TabParams> | undefined
  match: { matchId: string }
  team: { teamId: string }
  league: { leagueId: string }
}
