export const en = {
  demo: 'Demo',
  featured: 'Featured event',
  empty: 'No live matches right now',
  seeUpcoming: 'See upcoming matches',
  amateur: 'Amateur lobbies ({{total}})',
}

export const pt: typeof en = {
  demo: 'Demo',
  featured: 'Evento em destaque',
  empty: 'Nenhuma partida ao vivo agora',
  seeUpcoming: 'Ver próximas partidas',
  amateur: 'Salas amadoras ({{total}})',
}
