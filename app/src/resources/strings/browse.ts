export const en = {
  day: { yesterday: 'Yesterday', today: 'Today', tomorrow: 'Tomorrow' },
  section: { live: 'Live', scheduled: 'Upcoming', finished: 'Recent' },
  tier: {
    premium: 'Premium',
    professional: 'Professional',
    amateur: 'Amateur',
  },
  dates:
    '{{start, datetime(month: short; day: numeric)}} – {{end, datetime(year: numeric; month: short; day: numeric)}}',
  schedule: {
    upcoming: 'Upcoming',
    recent: 'Recent',
    none: {
      upcoming: 'No matches are scheduled yet',
      recent: 'No matches finished in the last 14 days',
    },
    other: { upcoming: 'See recent matches', recent: 'See upcoming matches' },
  },
  search: {
    field: 'Search teams, leagues and matches',
    placeholder: 'Team, league or two teams',
    clear: 'Clear the search',
    none: 'No matches found',
    teams: 'Teams',
    leagues: 'Leagues',
    matches: 'Matches',
  },
  team: { title: 'Team', none: 'This team has no matches yet' },
  league: { title: 'League', none: 'This league has no matches yet' },
  event: {
    none: 'No event is featured right now',
    noMatches: 'The schedule is not out yet',
    follow: 'Follow event',
    following: 'Following event',
    standings: 'Standings',
    moreTeams: 'More teams ({{total}})',
    short: { wins: 'W', losses: 'L', draws: 'D' },
    row: '{{place}}. {{team}}. Wins {{wins}}, losses {{losses}}, draws {{draws}}',
  },
}

export const pt: typeof en = {
  day: { yesterday: 'Ontem', today: 'Hoje', tomorrow: 'Amanhã' },
  section: { live: 'Ao vivo', scheduled: 'Próximas', finished: 'Recentes' },
  tier: {
    premium: 'Premium',
    professional: 'Profissional',
    amateur: 'Amadora',
  },
  dates:
    '{{start, datetime(month: 2-digit; day: 2-digit)}} – {{end, datetime(year: numeric; month: 2-digit; day: 2-digit)}}',
  schedule: {
    upcoming: 'Próximas',
    recent: 'Recentes',
    none: {
      upcoming: 'Ainda não há partidas marcadas',
      recent: 'Nenhuma partida terminou nos últimos 14 dias',
    },
    other: {
      upcoming: 'Ver partidas recentes',
      recent: 'Ver próximas partidas',
    },
  },
  search: {
    field: 'Buscar times, ligas e partidas',
    placeholder: 'Time, liga ou dois times',
    clear: 'Limpar a busca',
    none: 'Nenhum resultado encontrado',
    teams: 'Times',
    leagues: 'Ligas',
    matches: 'Partidas',
  },
  team: { title: 'Time', none: 'Este time ainda não tem partidas' },
  league: { title: 'Liga', none: 'Esta liga ainda não tem partidas' },
  event: {
    none: 'Nenhum evento em destaque agora',
    noMatches: 'A tabela de jogos ainda não saiu',
    follow: 'Seguir evento',
    following: 'Seguindo evento',
    standings: 'Classificação',
    moreTeams: 'Mais times ({{total}})',
    short: { wins: 'V', losses: 'D', draws: 'E' },
    row: '{{place}}. {{team}}. Vitórias {{wins}}, derrotas {{losses}}, empates {{draws}}',
  },
}
