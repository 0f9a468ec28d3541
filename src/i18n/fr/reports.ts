export const reports = {
  title: 'Rapports',
  memberHoursTitle: 'Heures',
  kindLabel: 'Type de rapport',
  kinds: {
    compliance: 'Conformité',
    hours: 'Heures et présence',
    maintenance: 'Entretien',
    training: 'Formation',
    ppe: 'EPI',
    prevention: 'Prévention',
  },
  exportPdf: 'Exporter en PDF',
  exportWorkbook: 'Exporter vers Excel',
  emptyTitle: 'Aucune donnée',
  emptyMessage: 'Choisissez une autre période ou une autre caserne.',
  period: {
    title: 'Période',
    from: 'Du',
    to: 'Au',
    apply: 'Appliquer',
    withYear: '{{range}} {{year}}',
    reversed: 'La fin ne peut pas précéder le début.',
    tooLong: 'Choisissez une période d’au plus {{count}} ans.',
    presets: {
      thisMonth: 'Ce mois-ci',
      lastMonth: 'Le mois dernier',
      lastThreeMonths: '3 derniers mois',
      lastTwelveMonths: '12 derniers mois',
      thisYear: 'Cette année',
      lastYear: 'L’an dernier',
    },
  },
  table: {
    total: 'Total',
  },
  errors: {
    report_too_large_for_pdf:
      'Ce rapport dépasse {{maxRowCount}} lignes. Choisissez une caserne ou exportez-le vers Excel',
  },
};
