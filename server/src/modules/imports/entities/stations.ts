import { newStationSchema, type NewStation } from '../../stations/schemas.ts';
import { buildKey } from '../values/text.ts';
import { ADDRESS_FIELD } from './commonFields.ts';
import type { EntityDefinition } from './definition.ts';

export const stationDefinition: EntityDefinition<NewStation> = {
  fields: [
    {
      key: 'name',
      type: 'text',
      labels: { fr: 'Nom', en: 'Name' },
      aliases:
        'nom de la caserne, station name, caserne, station, fire hall, no caserne, station no, no',
      isRequired: true,
    },
    ADDRESS_FIELD,
  ],
  schema: newStationSchema,
  listIdentityKeys: ({ name }) => [buildKey(name)],
  buildRows: station => ({ stations: [station] }),
};
