import type { BuildingUse, RiskLevel } from '../../../db/schema.generated.ts';
import { newBuildingSchema, type NewBuilding } from '../../buildings/schemas.ts';
import { buildKey } from '../values/text.ts';
import { ADDRESS_FIELD, defineChoices, NOTES_FIELD, STATION_FIELD } from './commonFields.ts';
import type { EntityDefinition, Field } from './definition.ts';
import { defineLocationFields, INSPECTION_FIELDS } from './preventionFields.ts';

const BUILDING_FIELDS: Field[] = [
  { ...ADDRESS_FIELD, isRequired: true },
  {
    key: 'municipality',
    type: 'text',
    labels: { fr: 'Municipalité', en: 'Municipality' },
    aliases: 'ville, localité, city, town',
  },
  {
    key: 'name',
    type: 'text',
    labels: { fr: 'Nom', en: 'Name' },
    aliases: 'nom du bâtiment, bâtiment, nom topogr, raison sociale, building name, building',
  },
  {
    key: 'riskLevel',
    type: 'choice',
    labels: { fr: 'Risque', en: 'Risk' },
    aliases: 'niveau de risque, catégorie de risque, classe de risque, risk category',
    isRequired: true,
    listChoices: defineChoices<RiskLevel>({
      low: ['Faible', 'Low', 'risque faible', 'low risk', '1'],
      medium: ['Moyen', 'Medium', 'risque moyen', 'medium risk', 'moderate', '2'],
      high: ['Élevé', 'High', 'risque élevé', 'high risk', '3'],
      very_high: ['Très élevé', 'Very high', 'risque très élevé', 'very high risk', '4'],
    }),
  },
  {
    key: 'use',
    type: 'choice',
    labels: { fr: 'Usage', en: 'Use' },
    aliases: 'utilisation, occupancy, type',
    listChoices: defineChoices<BuildingUse>({
      residential: ['Habitation', 'Residential', 'résidentiel'],
      care: ['Soins ou garde', 'Care', 'soins', 'garderie'],
      assembly: ['Réunion ou enseignement', 'Assembly or school', 'réunion', 'école', 'school'],
      commercial: ['Commerce ou affaires', 'Commercial', 'commerce', 'affaires', 'business'],
      industrial: ['Industrie', 'Industrial', 'industriel'],
      agricultural: ['Agriculture', 'Agricultural', 'agricole', 'ferme', 'farm'],
      other: ['Autre', 'Other'],
    }),
  },
  STATION_FIELD,
  {
    key: 'ownerName',
    type: 'text',
    labels: { fr: 'Propriétaire', en: 'Owner' },
    aliases: 'nom du propriétaire, proprio',
  },
  {
    key: 'ownerAddress',
    type: 'text',
    labels: { fr: 'Adresse du propriétaire', en: 'Owner’s address' },
    aliases: 'adresse postale, mailing address',
  },
  ...defineLocationFields({ isRequired: false }),
  ...INSPECTION_FIELDS,
  NOTES_FIELD,
];

export const buildingDefinition: EntityDefinition<NewBuilding> = {
  fields: BUILDING_FIELDS,
  schema: newBuildingSchema,
  listIdentityKeys: ({ address, municipality, name }) => [buildKey(address, municipality, name)],
  buildRows: building => ({
    buildings: [{ ...building, contacts: undefined, initialInspection: building.lastInspection }],
  }),
};
