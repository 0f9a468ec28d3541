import type { AssetCategory, AssetKind, AssetStatus } from '../../../db/schema.generated.ts';
import {
  defineChoices,
  MODEL_FIELD,
  NOTES_FIELD,
  SERIAL_FIELD,
  STATION_FIELD,
  STATUS_FIELD,
  suggestOnlyStation,
} from './commonFields.ts';
import type { Field } from './definition.ts';

export const ASSET_FIELDS: Field[] = [
  {
    key: 'name',
    type: 'text',
    labels: { fr: 'Nom', en: 'Name' },
    aliases:
      'désignation, unité, unit, véhicule, vehicle, équipement, equipment, article, item, description',
    isRequired: true,
  },
  { ...STATION_FIELD, isRequired: true, suggestValue: suggestOnlyStation },
  {
    key: 'kind',
    type: 'choice',
    labels: { fr: 'Type', en: 'Type' },
    hints: {
      fr: 'Par défaut : selon la catégorie, sinon équipement',
      en: 'Default: from the category, or else equipment',
    },
    listChoices: defineChoices<AssetKind>({
      vehicle: ['Véhicule', 'Vehicle', 'camion', 'truck', 'apparatus'],
      equipment: ['Équipement', 'Equipment', 'matériel'],
    }),
  },
  {
    key: 'category',
    type: 'choice',
    labels: { fr: 'Catégorie', en: 'Category' },
    aliases: 'type',
    listChoices: defineChoices<AssetCategory>({
      pumper: ['Autopompe', 'Pumper', 'engine'],
      tanker: ['Camion-citerne', 'Tanker', 'citerne', 'tender'],
      aerial: ['Véhicule d’élévation', 'Aerial', 'échelle aérienne'],
      rescue: ['Unité d’urgence', 'Rescue unit'],
      scba: ['APRIA', 'SCBA'],
      cylinder: ['Cylindre d’air', 'Air cylinder', 'cylindre'],
      hose: ['Tuyau', 'Hose', 'boyau'],
      ladder: ['Échelle portative', 'Ground ladder'],
      power_tool: ['Outil motorisé', 'Power tool'],
    }),
  },
  SERIAL_FIELD,
  { ...MODEL_FIELD, parts: ['marque, fabricant, make, manufacturer', 'modèle, model'] },
  { key: 'modelYear', type: 'number', labels: { fr: 'Année', en: 'Year' } },
  {
    ...STATUS_FIELD,
    listChoices: defineChoices<AssetStatus>({
      in_service: ['En service', 'In service', 'actif', 'active', 'ok'],
      out_of_service: ['Hors service', 'Out of service'],
    }),
  },
  {
    key: 'maintenanceIntervalDays',
    type: 'number',
    labels: { fr: 'Intervalle d’entretien (jours)', en: 'Maintenance interval (days)' },
    aliases: 'intervalle jours, fréquence jours, interval days',
  },
  {
    key: 'lastMaintenance',
    type: 'pastDate',
    labels: { fr: 'Dernier entretien', en: 'Last maintenance' },
    aliases: 'date du dernier entretien, last maintenance date, last service',
  },
  NOTES_FIELD,
];
