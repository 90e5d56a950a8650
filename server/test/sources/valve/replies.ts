// Small replies in the form of Valve's undocumented routes.
export const info = {
  league_id: 7,
  name: ' Harbor\u0000League ',
  tier: 5,
  start_timestamp: 1_786_492_800,
  end_timestamp: 1_787_554_800,
  most_recent_activity: 1_786_500_000,
}

export const playedNode = {
  node_id: 1,
  node_type: 4,
  series_id: 900,
  scheduled_time: 1_786_590_000,
  actual_time: 1_786_590_206,
  team_id_1: 11,
  team_id_2: 22,
  team_1_wins: 0,
  team_2_wins: 1,
  matches: [
    { match_id: '8001', winning_team_id: 22, duration: 2446 },
    { match_id: '8002', winning_team_id: 0, duration: 0 },
  ],
  has_started: true,
  is_completed: false,
}

export const leagueWith = (nodes: unknown[]) => ({
  info,
  node_groups: [
    {
      name: 'Group Stage',
      node_group_type: 1,
      team_standings: [
        {
          team_id: 11,
          team_name: 'Copper Foxes ',
          team_tag: 'FOX',
          team_logo_url: 'https://logo.test/11.png',
        },
        { team_id: 0, team_name: '', team_tag: '', team_logo_url: '' },
      ],
      nodes: [],
      node_groups: [
        { name: '', node_group_type: 2, default_node_type: 2, nodes },
      ],
    },
  ],
})

export const result = {
  match_id: '8001',
  match_outcome: 3,
  duration: 2446,
  radiant_score: 22,
  dire_score: 36,
  tourney: { radiant_team_id: 11 },
}

export const team = {
  team_id: 11,
  name: 'Copper Foxes',
  tag: 'FOX',
  region: 3,
  url_logo: 'https://logo.test/11.png',
}

export const links = {
  games: [
    { match_id: '8001', league_node_id: 1, series_id: 0, time: 4_294_967_200 },
  ],
}

export const pros = {
  player_infos: [
    { account_id: 5, name: 'Ember' },
    { account_id: 6, name: ' ' },
  ],
}
