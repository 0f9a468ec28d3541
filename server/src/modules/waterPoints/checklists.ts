import type { DefaultChecklist } from '../inspections/targetDefinition.ts';

const ACCESS_SECTION = {
  title: { fr: 'Accès', en: 'Access' },
  items: [
    { fr: 'Accès dégagé et déneigé', en: 'Access clear of obstacles and snow' },
    { fr: 'Panneau ou balise visible', en: 'Sign or marker visible' },
  ],
};
const OPERATION_TITLE = { fr: 'Fonctionnement', en: 'Operation' };
const FITTINGS = { fr: 'Bouchons, filets et joints', en: 'Caps, threads and gaskets' };
const WATER_LEVEL = { fr: 'Niveau d’eau suffisant', en: 'Sufficient water level' };

export const WATER_POINT_CHECKLISTS: DefaultChecklist[] = [
  {
    name: { fr: 'Étang ou réservoir', en: 'Pond or tank' },
    sections: [
      ACCESS_SECTION,
      {
        title: OPERATION_TITLE,
        items: [
          WATER_LEVEL,
          {
            fr: 'Point d’aspiration sans glace ni débris',
            en: 'Drafting point free of ice and debris',
          },
        ],
      },
    ],
  },
  {
    category: 'dry_hydrant',
    name: { fr: 'Borne sèche', en: 'Dry hydrant' },
    sections: [
      ACCESS_SECTION,
      {
        title: OPERATION_TITLE,
        items: [
          FITTINGS,
          WATER_LEVEL,
          { fr: 'Crépine rincée à contre-courant', en: 'Strainer backflushed' },
          { fr: 'Amorçage sans fuite d’air', en: 'Primes without an air leak' },
        ],
      },
    ],
  },
  {
    category: 'hydrant',
    name: { fr: 'Borne d’incendie', en: 'Hydrant' },
    sections: [
      ACCESS_SECTION,
      {
        title: OPERATION_TITLE,
        items: [
          FITTINGS,
          { fr: 'Ouverture et fermeture sans fuite', en: 'Opens and closes without leaking' },
          { fr: 'Drainage de la colonne', en: 'Barrel drains' },
        ],
      },
    ],
  },
];
