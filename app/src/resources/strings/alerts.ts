export const en = {
  empty: 'Follow a team or league to get match alerts.',
  find: 'Find a team',
  section: { team: 'Teams', league: 'Leagues', alerts: 'Alerts' },
  followName: 'Follow {{name}}',
  unfollowName: 'Unfollow {{name}}',
  unfollow: 'Unfollow',
  notifyName: 'Alerts for {{name}}',
  full: '{{limit}} follows at most',
  pendingSync: 'Alerts pending sync',
  liveNow: 'Live now. Tap to open.',
  off: {
    title: 'Alerts are off',
    denied:
      'Your follows are saved, but this device does not allow the app to notify you.',
    directions:
      'Open the site settings beside the address bar, allow notifications, and tap the button again.',
    disabled:
      'Your follows are saved, but notifications are switched off in Settings.',
    openSettings: 'Open settings',
  },
}

export const pt: typeof en = {
  empty: 'Siga um time ou uma liga para receber alertas de partidas.',
  find: 'Buscar um time',
  section: { team: 'Times', league: 'Ligas', alerts: 'Alertas' },
  followName: 'Seguir {{name}}',
  unfollowName: 'Deixar de seguir {{name}}',
  unfollow: 'Deixar de seguir',
  notifyName: 'Alertas de {{name}}',
  full: 'Limite de {{limit}}',
  pendingSync: 'Alertas aguardando sincronização',
  liveNow: 'Ao vivo agora. Toque para abrir.',
  off: {
    title: 'Os alertas estão desligados',
    denied:
      'O que você segue está salvo, mas este aparelho não permite notificações do app.',
    directions:
      'Abra as configurações do site ao lado da barra de endereço, permita as notificações e toque no botão de novo.',
    disabled:
      'O que você segue está salvo, mas as notificações estão desligadas nos Ajustes.',
    openSettings: 'Abrir ajustes',
  },
}
