import { z } from 'zod';
import { formatDate } from '../../time/formatting.ts';
import { defineAlertKind, type AlertKind } from '../alerts/alertKind.ts';

const parametersSchema = z.object({
  name: z.string(),
  memberName: z.string(),
  expiresOn: z.string(),
});

function getPath(certificationId: string): string {
  return `/certifications/${certificationId}`;
}

export const CERTIFICATION_EXPIRING = defineAlertKind({
  name: 'certification_expiring',
  category: 'training',
  parametersSchema: parametersSchema.extend({ thresholdDays: z.int() }),
  getPath,
  text: {
    fr: ({ name, memberName, expiresOn, thresholdDays }) => ({
      title: `Certification à renouveler d’ici ${thresholdDays} jours`,
      body: `${memberName} · ${name} expire le ${formatDate(expiresOn, 'fr')}.`,
    }),
    en: ({ name, memberName, expiresOn, thresholdDays }) => ({
      title: `Certification to renew within ${thresholdDays} days`,
      body: `${memberName} · ${name} expires on ${formatDate(expiresOn, 'en')}.`,
    }),
  },
});

export const CERTIFICATION_EXPIRED = defineAlertKind({
  name: 'certification_expired',
  category: 'training',
  parametersSchema,
  getPath,
  text: {
    fr: ({ name, memberName, expiresOn }) => ({
      title: 'Certification expirée',
      body: `${memberName} · ${name} a expiré le ${formatDate(expiresOn, 'fr')}.`,
    }),
    en: ({ name, memberName, expiresOn }) => ({
      title: 'Certification expired',
      body: `${memberName} · ${name} expired on ${formatDate(expiresOn, 'en')}.`,
    }),
  },
});

export const certificationAlertKinds: AlertKind[] = [CERTIFICATION_EXPIRING, CERTIFICATION_EXPIRED];
