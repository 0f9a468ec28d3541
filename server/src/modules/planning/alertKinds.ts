import { z } from 'zod';
import type { Language } from '../../db/schema.generated.ts';
import { formatDay } from '../../time/formatting.ts';
import { defineAlertKind, type AlertKind } from '../alerts/alertKind.ts';

const parametersSchema = z.object({ stationName: z.string(), from: z.string(), to: z.string() });

export type RosterAlertKind = AlertKind<z.infer<typeof parametersSchema>>;

function defineRosterAlertKind(name: string, titles: Record<Language, string>): RosterAlertKind {
  return defineAlertKind({
    name,
    category: 'schedule',
    parametersSchema,
    getPath: (_stationId, { from }) => `/calendar?date=${from}&filter=mine`,
    text: {
      fr: ({ stationName, from, to }) => ({
        title: titles.fr,
        body: `Du ${formatDay(from, 'fr')} au ${formatDay(to, 'fr')} · ${stationName}`,
      }),
      en: ({ stationName, from, to }) => ({
        title: titles.en,
        body: `${formatDay(from, 'en')} to ${formatDay(to, 'en')} · ${stationName}`,
      }),
    },
  });
}

export const ROSTER_PUBLISHED = defineRosterAlertKind('roster_published', {
  fr: 'Votre horaire est publié',
  en: 'Your schedule is published',
});

export const ROSTER_CHANGED = defineRosterAlertKind('roster_changed', {
  fr: 'Votre horaire a changé',
  en: 'Your schedule has changed',
});

export const planningAlertKinds: AlertKind[] = [ROSTER_PUBLISHED, ROSTER_CHANGED];
