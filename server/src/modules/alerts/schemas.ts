import { z } from 'zod';
import { idSchema, instantSchema } from '../../http/schemas.ts';
import { ALERT_CATEGORIES } from './alertKind.ts';

export const MAX_UNREAD_ALERTS = 100;

export const alertSchema = z
  .object({
    id: idSchema,
    memberId: idSchema,
    kind: z.string(),
    category: z.enum(ALERT_CATEGORIES).meta({ id: 'AlertCategory' }),
    refId: idSchema,
    title: z.string(),
    message: z.string(),
    path: z.string().describe('The app path that the alert opens'),
    read: z.boolean(),
    acknowledgedAt: instantSchema.nullable(),
    resolvedAt: instantSchema.nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Alert' });

export const unreadAlertsSchema = z
  .object({
    count: z.int().describe('Alerts that are neither read nor resolved'),
    items: z.array(alertSchema).describe(`The newest ${MAX_UNREAD_ALERTS} of them`),
  })
  .meta({ id: 'UnreadAlerts' });

export const alertChangesSchema = z.object({ read: z.boolean() });

export const alertIdsSchema = z.object({ alertIds: z.array(idSchema).max(MAX_UNREAD_ALERTS) });

export const shiftReminderSchema = z
  .object({
    id: idSchema.describe('The assignment'),
    shiftId: idSchema,
    stationName: z.string(),
    start: instantSchema,
    end: instantSchema,
  })
  .meta({ id: 'ShiftReminder' });

export type Alert = z.infer<typeof alertSchema>;
export type UnreadAlerts = z.infer<typeof unreadAlertsSchema>;
export type ShiftReminder = z.infer<typeof shiftReminderSchema>;
