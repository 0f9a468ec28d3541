import type { WaterPointKind, WaterPointStatus } from '../../../db/schema.generated.ts';
import { newWaterPointSchema, type NewWaterPoint } from '../../waterPoints/schemas.ts';
import { buildKey } from '../values/text.ts';
import {
  ADDRESS_FIELD,
  defineChoices,
  NOTES_FIELD,
  STATION_FIELD,
  STATUS_FIELD,
  type ChoiceNames,
} from './commonFields.ts';
import type { EntityDefinition, Field } from './definition.ts';
import { defineLocationFields, INSPECTION_FIELDS } from './preventionFields.ts';

/** About ten metres. */
const IDENTITY_DECIMAL_COUNT = 4;
/** About ten centimetres, for points that only their position distinguishes. */
const UNNUMBERED_IDENTITY_DECIMAL_COUNT = 6;

const KIND_NAMES: ChoiceNames<WaterPointKind> = {
  hydrant: ['Borne d’incendie', 'Hydrant', 'borne-fontaine', 'poteau d’incendie', 'fire hydrant'],
  dry_hydrant: ['Borne sèche', 'Dry hydrant', 'prise d’eau sèche'],
  pond: ['Étang', 'Pond', 'lac', 'lake', 'rivière', 'river'],
  tank: ['Réservoir', 'Tank', 'citerne', 'cistern'],
};
const KIND_PREFIXES = Object.entries(KIND_NAMES).flatMap(([kind, [french, english]]) =>
  [french, english].map(name => ({ kind, prefix: `${buildKey(name)} ` })),
);

const WATER_POINT_FIELDS: Field[] = [
  {
    key: 'number',
    type: 'text',
    labels: { fr: 'Numéro ou nom', en: 'Number or name' },
    aliases:
      'nom, name, no de borne, hydrant no, hydrant id, étiquette, label, borne, identifiant, id',
  },
  {
    key: 'kind',
    type: 'choice',
    labels: { fr: 'Type', en: 'Type' },
    aliases: 'type de point d’eau, type de borne, genre',
    hints: {
      fr: 'Par défaut : le type par lequel le nom commence, sinon borne d’incendie',
      en: 'Default: the type that the name starts with, or else hydrant',
    },
    listChoices: defineChoices(KIND_NAMES),
  },
  ...defineLocationFields({ isRequired: true }),
  ADDRESS_FIELD,
  {
    ...STATUS_FIELD,
    listChoices: defineChoices<WaterPointStatus>({
      usable: ['Utilisable', 'Usable', 'en service', 'in service', 'actif', 'active', 'ok'],
      restricted: ['Restreint', 'Restricted', 'restreinte'],
      out_of_service: ['Hors service', 'Out of service', 'inutilisable'],
    }),
    suggestValue: () => 'usable',
  },
  STATION_FIELD,
  {
    key: 'flowLpm',
    type: 'number',
    labels: { fr: 'Débit (L/min)', en: 'Flow (L/min)' },
    headerPattern:
      /^(debit|flow(rate)?)(en|in)?(l(pm|ps|min|s)|litres.*|(us|imp|i)?(gi?pm|gal).*)?$|^gpm$/,
    unitKey: 'flowUnit',
  },
  {
    key: 'volumeLitres',
    type: 'number',
    labels: { fr: 'Volume (L)', en: 'Volume (L)' },
    headerPattern: /^(volume|capacite|capacity)(en|in)?(l|litres|m3|(us|imp)?gal.*)?$/,
    unitKey: 'volumeUnit',
  },
  ...INSPECTION_FIELDS,
  { ...NOTES_FIELD, key: 'accessNotes', labels: { fr: 'Notes d’accès', en: 'Access notes' } },
];

function deriveKind(number: unknown): string {
  const nameKey = typeof number === 'string' ? `${buildKey(number)} ` : '';
  return KIND_PREFIXES.find(({ prefix }) => nameKey.startsWith(prefix))?.kind ?? 'hydrant';
}

function listIdentityKeys({ number, lat, lng }: NewWaterPoint): string[] {
  const decimalCount = number ? IDENTITY_DECIMAL_COUNT : UNNUMBERED_IDENTITY_DECIMAL_COUNT;
  return [buildKey(number, lat.toFixed(decimalCount), lng.toFixed(decimalCount))];
}

export const waterPointDefinition: EntityDefinition<NewWaterPoint> = {
  fields: WATER_POINT_FIELDS,
  schema: newWaterPointSchema,
  completeValues: values => ({ kind: deriveKind(values.number), ...values }),
  listIdentityKeys,
  buildRows: point => ({
    waterPoints: [
      { ...point, initialInspection: point.lastInspection, initialFlowLpm: point.flowLpm },
    ],
  }),
};
