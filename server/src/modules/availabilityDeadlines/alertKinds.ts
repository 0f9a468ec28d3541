import { z } from 'zod';
import type { Language } from '../../db/schema.generated.ts';
import { formatDateRange, formatDay } from '../../time/formatting.ts';
import { defineAlertKind, type AlertKind } from '../alerts/alertKind.ts';

const parametersSchema = z.object({ startsOn: z.string(), endsOn: z.string(), dueOn: z.string() });

export type DeadlineAlertKind = AlertKind<z.infer<typeof parametersSchema>>;

function defineMemberAlertKind(name: string, titles: Record<Language, string>): DeadlineAlertKind {
  return defineAlertKind({
    name,
    category: 'schedule',
    parametersSchema,
    getPath: (_deadlineId, { startsOn }) => `/availability?date=${startsOn}`,
    text: {
      fr: ({ startsOn, endsOn, dueOn }) => ({
        title: titles.fr,
        body: `${formatDateRange(startsOn, endsOn, 'fr')} · Répondez d’ici le ${formatDay(dueOn, 'fr')}`,
      }),
      en: ({ startsOn, endsOn, dueOn }) => ({
        title: titles.en,
        body: `${formatDateRange(startsOn, endsOn, 'en')} · Answer by ${formatDay(dueOn, 'en')}`,
      }),
    },
  });
}

export const REQUESTED_ALERT = defineMemberAlertKind('availability_requested', {
  fr: 'Vos disponibilités sont demandées',
  en: 'Your availability is requested',
});

export const REMINDER_ALERT = defineMemberAlertKind('availability_reminder', {
  fr: 'Rappel : vos disponibilités sont attendues',
  en: 'Reminder: your availability is due',
});

export const OVERDUE_ALERT = defineAlertKind({
  name: 'availability_overdue',
  category: 'schedule',
  parametersSchema: parametersSchema.extend({ stationName: z.string(), unansweredCount: z.int() }),
  getPath: deadlineId => `/availability/deadlines/${deadlineId}`,
  text: {
    fr: ({ startsOn, endsOn, stationName, unansweredCount }) => ({
      title: `Disponibilités : ${unansweredCount} sans réponse à la date limite`,
      body: `${stationName} · ${formatDateRange(startsOn, endsOn, 'fr')}`,
    }),
    en: ({ startsOn, endsOn, stationName, unansweredCount }) => ({
      title: `Availability: ${unansweredCount} did not answer by the deadline`,
      body: `${stationName} · ${formatDateRange(startsOn, endsOn, 'en')}`,
    }),
  },
});

export const deadlineAlertKinds: AlertKind[] = [REQUESTED_ALERT, REMINDER_ALERT, OVERDUE_ALERT];
