import { z } from 'zod';
import type { Language } from '../../db/schema.generated.ts';
import { formatDay, formatEndTime, formatTime } from '../../time/formatting.ts';
import { defineAlertKind, type AlertKind } from '../alerts/alertKind.ts';

/** `start` and `end` are wall-clock times. */
const parametersSchema = z.object({ stationName: z.string(), start: z.string(), end: z.string() });

export type ShiftAlertKind = AlertKind<z.infer<typeof parametersSchema>>;

function defineShiftAlertKind(name: string, titles: Record<Language, string>): ShiftAlertKind {
  return defineAlertKind({
    name,
    category: 'schedule',
    parametersSchema,
    getPath: shiftId => `/shifts/${shiftId}`,
    text: {
      fr: ({ stationName, start, end }) => ({
        title: titles.fr,
        body: `Le ${formatDay(start, 'fr')}, de ${formatTime(start, 'fr')} à ${formatEndTime(start, end, 'fr')} · ${stationName}`,
      }),
      en: ({ stationName, start, end }) => ({
        title: titles.en,
        body: `${formatDay(start, 'en')}, ${formatTime(start, 'en')} to ${formatEndTime(start, end, 'en')} · ${stationName}`,
      }),
    },
  });
}

export const SHIFT_ASSIGNED = defineShiftAlertKind('shift_assigned', {
  fr: 'Nouveau quart à votre horaire',
  en: 'New shift on your schedule',
});

export const SHIFT_UNASSIGNED = defineShiftAlertKind('shift_unassigned', {
  fr: 'Quart retiré de votre horaire',
  en: 'Shift removed from your schedule',
});

export const SHIFT_MOVED = defineShiftAlertKind('shift_moved', {
  fr: 'Votre quart a changé',
  en: 'Your shift has changed',
});

export const SHIFT_CANCELLED = defineShiftAlertKind('shift_cancelled', {
  fr: 'Votre quart est annulé',
  en: 'Your shift is cancelled',
});

export const shiftAlertKinds: AlertKind[] = [
  SHIFT_ASSIGNED,
  SHIFT_UNASSIGNED,
  SHIFT_MOVED,
  SHIFT_CANCELLED,
];
