import type { DefaultChecklist } from '../inspections/targetDefinition.ts';

const CONDITION_TITLE = { fr: 'État', en: 'Condition' };
const OPERATION_TITLE = { fr: 'Fonctionnement', en: 'Operation' };

export const EQUIPMENT_CHECKLISTS: DefaultChecklist[] = [
  {
    category: 'equipment',
    name: { fr: 'Équipement', en: 'Equipment' },
    sections: [
      {
        title: CONDITION_TITLE,
        items: [
          { fr: 'Complet, propre et à sa place', en: 'Complete, clean and in its place' },
          { fr: 'Absence de dommage ou d’usure', en: 'No damage or wear' },
          { fr: 'Identification lisible', en: 'Legible identification' },
          { fr: 'Essai de fonctionnement', en: 'Function test' },
        ],
      },
    ],
  },
  {
    category: 'scba',
    name: { fr: 'APRIA', en: 'SCBA' },
    sections: [
      {
        title: CONDITION_TITLE,
        items: [
          { fr: 'Pression du cylindre', en: 'Cylinder pressure', unit: 'psi' },
          { fr: 'Harnais et boucles', en: 'Harness and buckles' },
          { fr: 'Partie faciale', en: 'Facepiece' },
          { fr: 'Boyaux et raccords', en: 'Hoses and couplings' },
        ],
      },
      {
        title: OPERATION_TITLE,
        items: [
          { fr: 'Détendeur et dérivation', en: 'Regulator and bypass' },
          { fr: 'Alarme de basse pression', en: 'Low-pressure alarm' },
          { fr: 'Alarme de détresse', en: 'Distress alarm' },
        ],
      },
    ],
  },
  {
    category: 'ladder',
    name: { fr: 'Échelle portative', en: 'Ground ladder' },
    sections: [
      {
        title: CONDITION_TITLE,
        items: [
          { fr: 'Montants et échelons', en: 'Beams and rungs' },
          { fr: 'Corde, poulie et cliquets', en: 'Halyard, pulley and pawls' },
          { fr: 'Patins et crochets', en: 'Feet and hooks' },
          { fr: 'Témoins de chaleur', en: 'Heat sensor labels' },
        ],
      },
    ],
  },
  {
    category: 'power_tool',
    name: { fr: 'Outil motorisé', en: 'Power tool' },
    sections: [
      {
        title: OPERATION_TITLE,
        items: [
          { fr: 'Carburant et huile, ou charge', en: 'Fuel and oil, or charge' },
          { fr: 'Protecteurs et poignées', en: 'Guards and handles' },
          { fr: 'Démarrage et arrêt', en: 'Start and stop' },
          { fr: 'Accessoires', en: 'Accessories' },
        ],
      },
    ],
  },
];
