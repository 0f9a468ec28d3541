export const replacements = {
  recentHours: '{{hours}} dans les 30 derniers jours',
  exclusionReasons: {
    inactive: 'Membre inactif',
    other_station: 'Autre caserne',
    missing_skill: 'Compétence manquante',
    expired_certification: 'Certification expirée',
    unavailable: 'Non disponible',
    overlap: 'Déjà en service',
    weekly_limit: 'Dépasserait le maximum hebdomadaire',
  },
};
