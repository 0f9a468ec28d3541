import { z } from 'zod';
import type { Language } from '../../db/schema.generated.ts';
import { formatDateRange } from '../../time/formatting.ts';
import { defineAlertKind, type AlertKind, type AlertText } from '../alerts/alertKind.ts';

/** The leave's reason is never a parameter. */
const parametersSchema = z.object({
  memberName: z.string(),
  startsOn: z.string(),
  endsOn: z.string(),
});

type AlertParameters = z.infer<typeof parametersSchema>;
export type LeaveAlertKind = AlertKind<AlertParameters>;

function defineLeaveAlertKind(name: string, titles: Record<Language, string>): LeaveAlertKind {
  function createRenderer(language: Language): (parameters: AlertParameters) => AlertText {
    return ({ memberName, startsOn, endsOn }) => ({
      title: titles[language],
      body: `${memberName} · ${formatDateRange(startsOn, endsOn, language)}`,
    });
  }

  return defineAlertKind({
    name,
    category: 'schedule',
    parametersSchema,
    getPath: leaveId => `/leaves/${leaveId}`,
    text: { fr: createRenderer('fr'), en: createRenderer('en') },
  });
}

export const REQUESTED_ALERT = defineLeaveAlertKind('leave_requested', {
  fr: 'Demande de congé à approuver',
  en: 'Leave request to approve',
});

export const APPROVED_ALERT = defineLeaveAlertKind('leave_approved', {
  fr: 'Congé approuvé',
  en: 'Leave approved',
});

export const REFUSED_ALERT = defineLeaveAlertKind('leave_refused', {
  fr: 'Congé refusé',
  en: 'Leave refused',
});

export const CANCELLED_ALERT = defineLeaveAlertKind('leave_cancelled', {
  fr: 'Congé annulé',
  en: 'Leave cancelled',
});

export const leaveAlertKinds: AlertKind[] = [
  REQUESTED_ALERT,
  APPROVED_ALERT,
  REFUSED_ALERT,
  CANCELLED_ALERT,
];
