export const en = {
  notifications: {
    title: 'Notifications',
    hint: 'An alert when a team or league that you follow starts a match.',
  },
  dataSaver: {
    title: 'Data saver',
    hint: 'Lists refresh every 30 s and a match every 15 s. No logos, and video up to 360p.',
  },
  timeFormat: { title: 'Time format', '12h': '12-hour', '24h': '24-hour' },
  accent: {
    title: 'Accent colour',
    purple: 'Purple',
    blue: 'Blue',
    teal: 'Teal',
    yellow: 'Yellow',
    amber: 'Amber',
    pink: 'Pink',
  },
  language: { title: 'Language', device: 'Device' },
  unsaved: {
    title: 'Not saved on this device',
    message:
      'Your change lasts only until the app closes. Free some storage, then make it again.',
  },
  about: {
    title: 'About',
    version: 'Version {{version}}',
    independent: {
      title: 'Not affiliated with Valve',
      text: 'This app is not affiliated with or endorsed by Valve Corporation or Twitch. Dota and Steam are trademarks of Valve Corporation.',
    },
    data: {
      title: 'Match data',
      text: 'Match data comes from the Steam Web API, and is provided “as is”, with no warranty of any kind. It can be late, incomplete or wrong. Valve is not liable for it or for your use of it.',
    },
    privacy: {
      title: 'Privacy',
      text: 'There are no accounts, ads or trackers. The app talks only to its own server, and never asks for your Steam account. Of Steam’s data, the server keeps what league games make public: players’ names, account IDs and statistics.',
    },
    stored: {
      title: 'What the server stores about you',
      text: 'A random install ID, what you follow, a push token, and your notification, data saver and time format settings. It notes when this install was last seen and, for about half an hour, which alerts it sent you. The ID and token go to the push service with each alert. If you follow nothing, all of this is deleted 30 days after you last open the app.',
    },
    credits: {
      title: 'Credits',
      text: 'Hero icons: art by Valve Corporation, from dota2-css-hero-sprites.\nHeroes, items and abilities: dotaconstants, by OpenDota (MIT).\nItem glyphs: game-icons.net (CC BY 3.0), recoloured.\nMap coordinates: leamare/dota-interactive-map (ISC).\nInterface icons: Material Icons, by Google (Apache 2.0).\nThe look follows igorzizinio/League-Stats.',
    },
  },
}

export const pt: typeof en = {
  notifications: {
    title: 'Notificações',
    hint: 'Um alerta quando um time ou uma liga que você segue começa uma partida.',
  },
  dataSaver: {
    title: 'Economia de dados',
    hint: 'As listas atualizam a cada 30 s e a partida a cada 15 s. Sem logos, e vídeo até 360p.',
  },
  timeFormat: {
    title: 'Formato da hora',
    '12h': '12 horas',
    '24h': '24 horas',
  },
  accent: {
    title: 'Cor de destaque',
    purple: 'Roxo',
    blue: 'Azul',
    teal: 'Turquesa',
    yellow: 'Amarelo',
    amber: 'Âmbar',
    pink: 'Rosa',
  },
  language: { title: 'Idioma', device: 'Aparelho' },
  unsaved: {
    title: 'Não foi salvo neste aparelho',
    message:
      'A mudança só vale até o app fechar. Libere espaço e faça-a de novo.',
  },
  about: {
    title: 'Sobre',
    version: 'Versão {{version}}',
    independent: {
      title: 'Sem vínculo com a Valve',
      text: 'Este app não é afiliado à Valve Corporation nem à Twitch, e não é endossado por elas. Dota e Steam são marcas da Valve Corporation.',
    },
    data: {
      title: 'Dados das partidas',
      text: 'Os dados vêm da Steam Web API e são fornecidos “no estado em que se encontram”, sem garantia de nenhum tipo. Podem estar atrasados, incompletos ou errados. A Valve não responde por eles nem pelo uso que você faz deles.',
    },
    privacy: {
      title: 'Privacidade',
      text: 'Não há contas, anúncios nem rastreadores. O app só fala com o próprio servidor e nunca pede sua conta Steam. Dos dados do Steam, o servidor guarda o que os jogos de liga tornam público: nomes, IDs de conta e estatísticas dos jogadores.',
    },
    stored: {
      title: 'O que o servidor guarda sobre você',
      text: 'Um ID de instalação aleatório, o que você segue, um token de notificação e seus ajustes de notificações, economia de dados e formato da hora. Ele anota quando esta instalação foi vista pela última vez e, por cerca de meia hora, quais alertas enviou a você. O ID e o token vão para o serviço de notificações a cada alerta. Se você não segue nada, tudo isso é apagado 30 dias após o último uso do app.',
    },
    credits: {
      title: 'Créditos',
      text: 'Ícones dos heróis: arte da Valve Corporation, via dota2-css-hero-sprites.\nHeróis, itens e habilidades: dotaconstants, do OpenDota (MIT).\nSímbolos dos itens: game-icons.net (CC BY 3.0), recoloridos.\nCoordenadas do mapa: leamare/dota-interactive-map (ISC).\nÍcones da interface: Material Icons, do Google (Apache 2.0).\nO visual segue igorzizinio/League-Stats.',
    },
  },
}
