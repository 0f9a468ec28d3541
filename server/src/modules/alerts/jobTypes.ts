import { z } from 'zod';
import { defineJobType } from '../../jobs/job.ts';

const alertIds = z.array(z.uuid());

export const DELIVER_ALERTS_JOB = defineJobType(
  'deliver_alerts',
  z.object({ alertIds, retryCount: z.int() }),
);

export const QUEUE_ALERT_EMAILS_JOB = defineJobType('queue_alert_emails', z.object({ alertIds }));

export const EMAIL_ALERT_JOB = defineJobType('email_alert', z.object({ alertId: z.uuid() }));
