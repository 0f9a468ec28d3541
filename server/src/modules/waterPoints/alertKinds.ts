import { defineAlertKind, type AlertKind } from '../alerts/alertKind.ts';
import { formatWaterPointName } from './messages.ts';
import { waterPointSchema } from './schemas.ts';

function appendAddress(name: string, address: string): string {
  return address ? `${name} · ${address}` : name;
}

export const WATER_POINT_UNUSABLE = defineAlertKind({
  name: 'water_point_unusable',
  category: 'prevention',
  parametersSchema: waterPointSchema.pick({
    kind: true,
    number: true,
    address: true,
    status: true,
  }),
  getPath: id => `/water-points/${id}`,
  text: {
    fr: point => ({
      title:
        point.status === 'restricted'
          ? 'Point d’eau à usage restreint'
          : 'Point d’eau hors service',
      body: appendAddress(formatWaterPointName(point, 'fr'), point.address),
    }),
    en: point => ({
      title:
        point.status === 'restricted' ? 'Water point restricted' : 'Water point out of service',
      body: appendAddress(formatWaterPointName(point, 'en'), point.address),
    }),
  },
});

export const waterPointAlertKinds: AlertKind[] = [WATER_POINT_UNUSABLE];
