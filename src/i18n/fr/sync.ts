export const sync = {
  title: 'Synchronisation',
  pendingBadge: 'À envoyer',
  view: 'Voir',
  superseded: '{{title}} : une modification plus récente a été conservée.',
  refusedToast: '{{title}} : envoi refusé. {{reason}}',
  banner: {
    offline: 'Hors ligne',
    unreachable: 'Serveur injoignable',
    delayed: 'Envoi en cours',
    refused_one: '{{count}} envoi refusé',
    refused_other: '{{count}} envois refusés',
    dataFromTime: 'données de {{time}}',
    dataFromDate: 'données du {{date}}',
    pendingCount: '{{count}} en attente',
  },
  status: {
    offline: 'Vos saisies partiront dès le retour de la connexion.',
    sending: 'Vos saisies restent ici jusqu’à leur réception.',
  },
  sendAgain: 'Renvoyer',
  pending: 'En attente',
  refused: 'Refusés',
  queuedAt: 'Saisi le {{dateTime}}',
  emptyTitle: 'Tout est envoyé',
  emptyMessage:
    'Les disponibilités, inspections, formations et photos saisies sans connexion attendent ici, puis partent toutes seules.',
  discard: {
    action: 'Abandonner',
    title: 'Abandonner cette saisie?',
    message: '«\u00a0{{title}}\u00a0» sera effacé de cet appareil et ne sera jamais envoyé.',
    confirm: 'Effacer la saisie',
  },
  signOut: {
    title: 'Vous déconnecter?',
    message: 'Cet appareil ne recevra plus vos offres, et ses données hors ligne seront effacées.',
    unsentWarning_one:
      '{{count}} saisie n’a pas encore été envoyée. Elle restera sur cet appareil jusqu’à votre prochaine connexion avec ce compte.',
    unsentWarning_other:
      '{{count}} saisies n’ont pas encore été envoyées. Elles resteront sur cet appareil jusqu’à votre prochaine connexion avec ce compte.',
    confirm: 'Me déconnecter',
    confirmAnyway: 'Me déconnecter quand même',
  },
  update: { message: 'Une nouvelle version de Tocsin est prête.', action: 'Recharger' },
  errors: {
    storage_full: 'L’appareil manque d’espace. Libérez-en, puis réessayez',
  },
};
