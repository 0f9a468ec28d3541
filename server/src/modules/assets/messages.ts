export const FIRST_SCHEDULE_NAMES = { fr: 'Entretien préventif', en: 'Preventive maintenance' };
