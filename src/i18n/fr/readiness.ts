export const readiness = {
  subtitle: '14 prochains jours',
  now: 'En ce moment',
  shiftDate: 'Quart du {{date}}',
  ppeItems: '{{total}}\u00a0articles',
  issues: {
    vehicle: 'Hors service',
    skill: 'Manque\u00a0: {{names}}',
    certification: 'À renouveler\u00a0: {{names}}',
    ppe: 'EPI non conforme\u00a0: {{names}}',
    leave: 'En congé, sans remplaçant',
  },
  figures: {
    vehicles: { label: 'Véhicules', detail: 'hors service' },
    staffing: { label: 'Effectif', detail: 'à combler' },
    certifications: { label: 'Certifications', detail: 'à renouveler' },
    ppe: { label: 'Ensembles d’EPI', detail: 'à vérifier' },
  },
  readyTitle: 'Rien à signaler',
  readyMessage: 'Aucun véhicule n’est hors service, et rien ne manque aux quarts publiés.',
};
