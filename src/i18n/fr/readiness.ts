export const readiness = {
  subtitle: '{{stationName}} · 14 prochains jours',
  now: 'En ce moment',
  firstShift: 'quart du {{date}}',
  issues: {
    vehicle: 'Hors service',
    skill: 'Manque\u00a0: {{names}}',
    certification: 'À renouveler\u00a0: {{names}}',
    ppe: 'EPI non conforme\u00a0: {{names}}',
    leave: 'En congé, sans remplaçant',
  },
  figures: {
    vehicles: 'Véhicules hors service',
    staffing: 'Manques d’effectif',
    certifications: 'Certifications à renouveler',
    ppe: 'Membres sans EPI conforme',
  },
  readyTitle: 'Rien à signaler',
  readyMessage: 'Aucun véhicule n’est hors service, et rien ne manque aux quarts publiés.',
};
