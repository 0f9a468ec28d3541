import type { DefaultChecklist } from '../inspections/targetDefinition.ts';

const CIVIC_NUMBER = {
  fr: 'Numéro civique visible de la rue',
  en: 'Civic number visible from the street',
};
const ELECTRICAL_PANEL = {
  fr: 'Panneau électrique dégagé et fermé',
  en: 'Electrical panel clear and closed',
};
const CLEAR_EXITS = { fr: 'Issues dégagées et déneigées', en: 'Exits clear of obstacles and snow' };
const HAZARDS_TITLE = { fr: 'Sources de danger', en: 'Hazards' };
const ACCESS_TITLE = { fr: 'Accès et évacuation', en: 'Access and evacuation' };

export const BUILDING_CHECKLISTS: DefaultChecklist[] = [
  {
    name: { fr: 'Inspection de bâtiment', en: 'Building inspection' },
    sections: [
      {
        title: ACCESS_TITLE,
        items: [
          CIVIC_NUMBER,
          CLEAR_EXITS,
          {
            fr: 'Éclairage d’urgence et panneaux de sortie',
            en: 'Emergency lighting and exit signs',
          },
          { fr: 'Plan de sécurité incendie à jour', en: 'Fire safety plan up to date' },
        ],
      },
      {
        title: { fr: 'Protection incendie', en: 'Fire protection' },
        items: [
          { fr: 'Système d’alarme vérifié', en: 'Alarm system tested' },
          { fr: 'Gicleurs et raccord-pompier', en: 'Sprinklers and fire department connection' },
          {
            fr: 'Extincteurs accessibles et vérifiés',
            en: 'Extinguishers accessible and serviced',
          },
          { fr: 'Portes et séparations coupe-feu', en: 'Fire doors and separations' },
        ],
      },
      {
        title: HAZARDS_TITLE,
        items: [
          ELECTRICAL_PANEL,
          { fr: 'Appareils de chauffage et de cuisson', en: 'Heating and cooking equipment' },
          { fr: 'Entreposage des matières dangereuses', en: 'Storage of hazardous materials' },
        ],
      },
    ],
  },
  {
    category: 'residential',
    name: { fr: 'Visite résidentielle', en: 'Home visit' },
    sections: [
      {
        title: { fr: 'Avertisseurs', en: 'Alarms' },
        items: [
          {
            fr: 'Avertisseur de fumée fonctionnel à chaque étage',
            en: 'Working smoke alarm on each floor',
          },
          { fr: 'Avertisseurs de moins de 10 ans', en: 'Alarms less than 10 years old' },
          { fr: 'Avertisseur de monoxyde de carbone', en: 'Carbon monoxide alarm' },
        ],
      },
      { title: ACCESS_TITLE, items: [CIVIC_NUMBER, CLEAR_EXITS] },
      {
        title: HAZARDS_TITLE,
        items: [
          ELECTRICAL_PANEL,
          {
            fr: 'Cheminée ramonée, cendres à l’extérieur',
            en: 'Chimney swept, ashes kept outside',
          },
          { fr: 'Propane entreposé à l’extérieur', en: 'Propane stored outside' },
        ],
      },
    ],
  },
];
