import type { PpeStatus, PpeType } from '../../../db/schema.generated.ts';
import { ppeTypeSchema } from '../../ppe/schemas.ts';
import { PPE_TYPE_NAMES } from '../../ppe/typeNames.ts';
import {
  defineChoices,
  MEMBER_FIELD,
  MODEL_FIELD,
  NOTES_FIELD,
  SERIAL_FIELD,
  STATION_FIELD,
  STATUS_FIELD,
} from './commonFields.ts';
import type { Field } from './definition.ts';

const TYPE_ALIASES: Record<PpeType, string[]> = {
  coat: ['manteaux', 'jacket', 'bunker coat', 'turnout coat'],
  pants: ['pantalons', 'trousers', 'bunker pants', 'turnout pants'],
  helmet: ['casques', 'helmets'],
  gloves: ['gant', 'glove'],
  boots: ['botte', 'boot'],
  hood: ['cagoules', 'hoods', 'balaclava'],
};

export const PPE_FIELDS: Field[] = [
  {
    key: 'type',
    type: 'choice',
    labels: { fr: 'Type', en: 'Type' },
    aliases: 'type d’épi, épi, ppe type, ppe, article, item, catégorie, category',
    isRequired: true,
    listChoices: ({ language }) =>
      ppeTypeSchema.options.map(type => ({
        value: type,
        label: PPE_TYPE_NAMES[type][language],
        aliases: [...Object.values(PPE_TYPE_NAMES[type]), ...TYPE_ALIASES[type]],
      })),
  },
  { ...SERIAL_FIELD, isRequired: true },
  {
    key: 'manufactureDate',
    type: 'date',
    labels: { fr: 'Date de fabrication', en: 'Manufacture date' },
    aliases: 'fabrication, fabriqué le, date of manufacture, manufactured, mfg date',
    isRequired: true,
  },
  { ...MEMBER_FIELD, labels: { fr: 'Porteur', en: 'Wearer' } },
  STATION_FIELD,
  {
    ...STATUS_FIELD,
    listChoices: defineChoices<PpeStatus>({
      in_service: ['En service', 'In service', 'actif', 'active', 'ok'],
      repair: ['Réparation', 'Repair', 'en réparation', 'in repair'],
      retired: ['Retiré', 'Retired'],
    }),
  },
  {
    key: 'manufacturer',
    type: 'text',
    labels: { fr: 'Fabricant', en: 'Manufacturer' },
    aliases: 'marque, manufacturier, make, brand',
  },
  MODEL_FIELD,
  {
    key: 'size',
    type: 'text',
    labels: { fr: 'Taille', en: 'Size' },
    aliases: 'grandeur, pointure',
  },
  {
    key: 'retirementDate',
    type: 'date',
    labels: { fr: 'Date de retrait', en: 'Retirement date' },
    aliases: 'retrait, fin de vie, date d’expiration, expiration, expiry date, expiry',
    hints: {
      fr: 'Par défaut : 10 ans après la fabrication',
      en: 'Default: 10 years after manufacture',
    },
  },
  {
    key: 'initialAdvancedInspection',
    type: 'date',
    labels: { fr: 'Dernière inspection avancée', en: 'Last advanced inspection' },
    aliases: 'inspection avancée, advanced inspection, dernière inspection, last inspection',
  },
  {
    key: 'replacementCost',
    type: 'number',
    labels: { fr: 'Coût de remplacement', en: 'Replacement cost' },
    aliases: 'coût, prix, cost, price',
  },
  NOTES_FIELD,
];
