export const privacy = {
  departmentData: 'Suivi et données',
  auditLog: {
    title: 'Journal d’audit',
    description: 'Qui a changé quoi, et quand',
    member: 'Membre',
    recordType: 'Type de fiche',
    all: 'Tous',
    change: '{{label}} : {{values}}',
    emptyValue: '(vide)',
    showHistory: 'Voir l’historique de cette fiche',
    recordHistory: 'Historique d’une seule fiche',
    emptyTitle: 'Aucun changement',
    emptyMessage: 'Élargissez la période ou retirez un filtre.',
  },
  exports: {
    department: {
      title: 'Exporter toutes les données',
      description: 'Tableaux, photos et documents (ZIP)',
      fileName: 'tocsin-service',
    },
    own: {
      title: 'Exporter mes données',
      description: 'Profil, heures et documents (ZIP)',
      fileName: 'tocsin-mes-donnees',
    },
  },
  anonymize: {
    action: 'Anonymiser',
    title: 'Anonymiser {{name}}?',
    message:
      'Son nom, son matricule, ses coordonnées, sa photo, ses documents et ses motifs seront effacés, y compris du journal d’audit. Ses heures restent dans les totaux. Exportez d’abord sa dernière paie : cette action est irréversible.',
    confirm: 'Anonymiser définitivement',
    pending: 'Anonymisation en cours…',
    done: 'Profil anonymisé',
    notice: 'Ce profil est anonymisé. Ses heures restent dans les totaux.',
  },
  errors: {
    member_anonymized: 'Un profil anonymisé ne peut plus être modifié',
    member_still_active: 'Désactivez ce membre avant de l’anonymiser',
  },
};
