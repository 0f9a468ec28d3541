export const leaves = {
  title: 'Congés',
  leave: 'Congé',
  dayCount_one: '{{count}}\u00a0jour',
  dayCount_other: '{{count}}\u00a0jours',
  returnDate: 'retour le {{date}}',
  privateReason: 'Motif confidentiel',
  requestDate: 'Date de la demande',
  pendingGroup: 'En attente d’approbation',
  tabs: { upcoming: 'À venir', history: 'Historique' },
  emptyTitles: { upcoming: 'Aucun congé à venir', history: 'Aucun congé passé' },
  emptyMessages: {
    upcoming:
      'Choisissez vos dates\u00a0: une fois le congé approuvé, vos quarts sont offerts aux collègues.',
    history: 'Les congés terminés, refusés ou annulés s’affichent ici.',
  },
  statuses: { pending: 'En attente', approved: 'Approuvé', refused: 'Refusé', cancelled: 'Annulé' },
  decidedBy: {
    approved: 'A approuvé le congé',
    refused: 'A refusé le congé',
    cancelled: 'A annulé le congé',
  },
  actions: { approve: 'Approuver', refuse: 'Refuser', cancel: 'Annuler le congé' },
  confirmations: {
    cancel: {
      title: 'Annuler ce congé?',
      message:
        'Ses demandes de remplacement en cours prennent fin. Un quart déjà accepté reste au remplaçant.',
      confirm: 'Confirmer l’annulation',
      keep: 'Garder le congé',
    },
    refuse: {
      title: 'Refuser ce congé?',
      message: '{{name}} garde ses quarts, et reçoit un avis.',
      confirm: 'Refuser le congé',
      keep: 'Décider plus tard',
    },
  },
  shifts: {
    title: 'Quarts touchés',
    none: 'Aucun quart à venir pendant ce congé.',
    hints: {
      pending: 'Dès l’approbation, chaque quart touché est offert aux membres admissibles.',
      approved: 'Un quart reste à l’horaire tant que personne ne l’a accepté.',
    },
  },
  form: {
    title: 'Demander un congé',
    member: 'Membre',
    submit: 'Envoyer la demande',
    sent: 'Demande envoyée aux officiers',
  },
  errors: {
    leave_closed: 'Ce congé a déjà été traité',
    leave_in_past: 'Ces dates sont déjà passées',
    leave_overlap: 'Un autre congé couvre déjà une de ces dates',
  },
};
