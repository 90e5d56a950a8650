import type { LinkingOptions } from '@react-navigation/native'
import { createURL } from 'expo-linking'
import type { RootParams } from './params'

/** The web app's pages and the phone's links. None shares a path with a route of the backend. */
export const linking: LinkingOptions<RootParams> = {
  prefixes: [createURL('/')],
  config: {
    // A link opens on top of the tabs, so that Back always leads somewhere.
    initialRouteName: 'tabs',
    screens: {
      tabs: {
        screens: {
          live: {
            initialRouteName: 'matches',
            screens: { matches: '', event: 'event' },
          },
          schedule: 'schedule',
          search: 'find',
          following: 'following',
          settings: {
            initialRouteName: 'options',
            screens: { options: 'settings', about: 'settings/about' },
          },
        },
      },
      match: 'match/:matchId',
      team: 'team/:teamId',
      league: 'league/:leagueId',
    },
  },
}
