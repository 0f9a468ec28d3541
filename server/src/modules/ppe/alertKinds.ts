import { z } from 'zod';
import type { Language } from '../../db/schema.generated.ts';
import { formatDate } from '../../time/formatting.ts';
import { defineAlertKind, type AlertKind, type AlertText } from '../alerts/alertKind.ts';
import { ppeTypeSchema } from './schemas.ts';
import { PPE_TYPE_NAMES } from './typeNames.ts';

const parametersSchema = z.object({
  memberId: z.string().nullable(),
  memberName: z.string().nullable(),
  itemCount: z.int(),
  types: z.array(ppeTypeSchema),
  date: z.string(),
});

type Parameters = z.infer<typeof parametersSchema>;
export type PpeAlertKind = AlertKind<Parameters>;

const RESERVE_NAMES = { fr: 'Réserve', en: 'Reserve' };

function getPath(itemId: string, { itemCount, memberId }: Parameters): string {
  if (itemCount === 1) return `/ppe/${itemId}`;
  return memberId ? `/members/${memberId}/ppe` : '/ppe';
}

/** `dateLabel` precedes the date in the alert's body. */
function definePpeAlertKind(
  name: string,
  wording: Record<Language, { title: string; dateLabel: string }>,
): PpeAlertKind {
  function renderText({ memberName, types, date }: Parameters, language: Language): AlertText {
    const { title, dateLabel } = wording[language];
    const typeNames = types.map(type => PPE_TYPE_NAMES[type][language].toLowerCase()).join(', ');
    const holder = memberName ?? RESERVE_NAMES[language];
    return { title, body: `${holder} (${typeNames}). ${dateLabel} ${formatDate(date, language)}.` };
  }
  return defineAlertKind({
    name,
    category: 'equipment',
    parametersSchema,
    getPath,
    text: {
      fr: parameters => renderText(parameters, 'fr'),
      en: parameters => renderText(parameters, 'en'),
    },
  });
}

export const INSPECTION_DUE_ALERT = definePpeAlertKind('ppe_inspection_due', {
  fr: { title: 'EPI à inspecter', dateLabel: 'Inspection avancée à faire d’ici le' },
  en: { title: 'PPE inspection due', dateLabel: 'Advanced inspection due by' },
});

export const INSPECTION_OVERDUE_ALERT = definePpeAlertKind('ppe_inspection_overdue', {
  fr: { title: 'Inspection d’EPI en retard', dateLabel: 'L’échéance était le' },
  en: { title: 'PPE inspection overdue', dateLabel: 'It was due on' },
});

export const CLEANING_DUE_ALERT = definePpeAlertKind('ppe_cleaning_due', {
  fr: { title: 'EPI à nettoyer', dateLabel: 'Échéance du nettoyage avancé :' },
  en: { title: 'PPE cleaning due', dateLabel: 'Advanced cleaning due date:' },
});

export const RETIREMENT_NEAR_ALERT = definePpeAlertKind('ppe_retirement_near', {
  fr: { title: 'EPI à remplacer bientôt', dateLabel: 'Utilisable jusqu’au' },
  en: { title: 'PPE to replace soon', dateLabel: 'Usable until' },
});

export const EXPIRED_ALERT = definePpeAlertKind('ppe_expired', {
  fr: { title: 'EPI à ne plus porter', dateLabel: 'Sa vie utile a pris fin le' },
  en: { title: 'PPE no longer to be worn', dateLabel: 'Its service life ended on' },
});

export const INSPECTION_FAILED_ALERT = definePpeAlertKind('ppe_inspection_failed', {
  fr: { title: 'EPI à réparer', dateLabel: 'Inspection non conforme le' },
  en: { title: 'PPE needs repair', dateLabel: 'Failed inspection on' },
});

export const ppeAlertKinds: AlertKind[] = [
  INSPECTION_DUE_ALERT,
  INSPECTION_OVERDUE_ALERT,
  CLEANING_DUE_ALERT,
  RETIREMENT_NEAR_ALERT,
  EXPIRED_ALERT,
  INSPECTION_FAILED_ALERT,
];
