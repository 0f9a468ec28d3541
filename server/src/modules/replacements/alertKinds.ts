import { z } from 'zod';
import type { Language } from '../../db/schema.generated.ts';
import { formatDay, formatEndTime, formatTime } from '../../time/formatting.ts';
import { defineAlertKind, type AlertKind, type AlertText } from '../alerts/alertKind.ts';

/** `start` and `end` are local date-times. The request's reason is never a parameter. */
const parametersSchema = z.object({
  stationName: z.string(),
  start: z.string(),
  end: z.string(),
  filledByName: z.string().nullable(),
});

type AlertParameters = z.infer<typeof parametersSchema>;
export type ReplacementAlertKind = AlertKind<AlertParameters>;

const RANGE_SEPARATORS: Record<Language, string> = { fr: ' à ', en: ' to ' };

function defineReplacementAlertKind(
  name: string,
  category: AlertKind['category'],
  titles: Record<Language, string>,
): ReplacementAlertKind {
  function renderText(parameters: AlertParameters, language: Language): AlertText {
    const { stationName, start, end, filledByName } = parameters;
    const times = [formatTime(start, language), formatEndTime(start, end, language)];
    const period = `${formatDay(start, language)}, ${times.join(RANGE_SEPARATORS[language])}`;
    return {
      title: titles[language],
      body: [filledByName, stationName, period].filter(Boolean).join(' · '),
    };
  }

  return defineAlertKind({
    name,
    category,
    parametersSchema,
    getPath: requestId => `/replacements/${requestId}`,
    text: {
      fr: parameters => renderText(parameters, 'fr'),
      en: parameters => renderText(parameters, 'en'),
    },
  });
}

export const OFFERED_ALERT = defineReplacementAlertKind('replacement_offered', 'offers', {
  fr: 'Remplacement offert',
  en: 'Replacement offered',
});

export const FILED_ALERT = defineReplacementAlertKind('replacement_filed', 'replacements', {
  fr: 'Un remplacement a été demandé pour vous',
  en: 'A replacement was requested for you',
});

export const APPROVAL_ALERT = defineReplacementAlertKind('replacement_approval', 'replacements', {
  fr: 'Demande de remplacement à approuver',
  en: 'Replacement request to approve',
});

export const UNMATCHED_ALERT = defineReplacementAlertKind('replacement_unmatched', 'replacements', {
  fr: 'Aucun remplaçant admissible',
  en: 'No eligible replacement',
});

export const FILLED_ALERT = defineReplacementAlertKind('replacement_filled', 'replacements', {
  fr: 'Remplacement comblé',
  en: 'Replacement filled',
});

export const ASSIGNED_ALERT = defineReplacementAlertKind('replacement_assigned', 'schedule', {
  fr: 'Un remplacement a été ajouté à votre horaire',
  en: 'A replacement was added to your schedule',
});

export const EXPIRED_ALERT = defineReplacementAlertKind('replacement_expired', 'replacements', {
  fr: 'Demande expirée sans remplaçant',
  en: 'Request expired without a replacement',
});

export const WITHDRAWN_ALERT = defineReplacementAlertKind('replacement_withdrawn', 'replacements', {
  fr: 'Demande retirée par un officier : vous gardez votre quart',
  en: 'Request withdrawn by an officer: you keep your shift',
});

export const REVERSED_ALERT = defineReplacementAlertKind('replacement_reversed', 'schedule', {
  fr: 'Remplacement annulé : l’horaire initial est rétabli',
  en: 'Replacement reversed: the original schedule applies',
});

export const replacementAlertKinds: AlertKind[] = [
  OFFERED_ALERT,
  FILED_ALERT,
  APPROVAL_ALERT,
  UNMATCHED_ALERT,
  FILLED_ALERT,
  ASSIGNED_ALERT,
  EXPIRED_ALERT,
  WITHDRAWN_ALERT,
  REVERSED_ALERT,
];
