import { z } from 'zod';
import { formatDate } from '../../time/formatting.ts';
import { defineAlertKind, type AlertKind } from '../alerts/alertKind.ts';

const dueParametersSchema = z.object({
  assetName: z.string(),
  scheduleName: z.string(),
  nextDue: z.string(),
});

function getAssetPath(assetId: string): string {
  return `/assets/${assetId}`;
}

export const MAINTENANCE_DUE_SOON_ALERT = defineAlertKind({
  name: 'maintenance_due_soon',
  category: 'equipment',
  parametersSchema: dueParametersSchema,
  getPath: getAssetPath,
  text: {
    fr: ({ assetName, scheduleName, nextDue }) => ({
      title: `Entretien à prévoir : ${assetName}`,
      body: `${scheduleName}, à faire d’ici le ${formatDate(nextDue, 'fr')}.`,
    }),
    en: ({ assetName, scheduleName, nextDue }) => ({
      title: `Maintenance due soon: ${assetName}`,
      body: `${scheduleName} is due by ${formatDate(nextDue, 'en')}.`,
    }),
  },
});

export const MAINTENANCE_OVERDUE_ALERT = defineAlertKind({
  name: 'maintenance_overdue',
  category: 'equipment',
  parametersSchema: dueParametersSchema,
  getPath: getAssetPath,
  text: {
    fr: ({ assetName, scheduleName, nextDue }) => ({
      title: `Entretien en retard : ${assetName}`,
      body: `${scheduleName} : l’échéance était le ${formatDate(nextDue, 'fr')}.`,
    }),
    en: ({ assetName, scheduleName, nextDue }) => ({
      title: `Maintenance overdue: ${assetName}`,
      body: `${scheduleName} was due on ${formatDate(nextDue, 'en')}.`,
    }),
  },
});

export const ASSET_FAILED_ALERT = defineAlertKind({
  name: 'asset_inspection_failed',
  category: 'equipment',
  parametersSchema: z.object({
    assetName: z.string(),
    inspectorName: z.string(),
    date: z.string(),
  }),
  getPath: getAssetPath,
  text: {
    fr: ({ assetName, inspectorName, date }) => ({
      title: `Hors service : ${assetName}`,
      body: `Inspection non conforme le ${formatDate(date, 'fr')}, par ${inspectorName}.`,
    }),
    en: ({ assetName, inspectorName, date }) => ({
      title: `Out of service: ${assetName}`,
      body: `Failed inspection on ${formatDate(date, 'en')}, by ${inspectorName}.`,
    }),
  },
});

export const assetAlertKinds: AlertKind[] = [
  MAINTENANCE_DUE_SOON_ALERT,
  MAINTENANCE_OVERDUE_ALERT,
  ASSET_FAILED_ALERT,
];
