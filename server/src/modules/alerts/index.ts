import { defineJobHandler } from '../../jobs/job.ts';
import type { Module } from '../module.ts';
import {
  deliverAlerts,
  emailUnreadAlert,
  expirePushTokens,
  queueAlertEmails,
} from './deliveryService.ts';
import { DELIVER_ALERTS_JOB, EMAIL_ALERT_JOB, QUEUE_ALERT_EMAILS_JOB } from './jobTypes.ts';
import { alertRoutes } from './routes.ts';

export const alertsModule: Module = {
  routes: alertRoutes,
  jobHandlers: [
    defineJobHandler(DELIVER_ALERTS_JOB, deliverAlerts),
    defineJobHandler(QUEUE_ALERT_EMAILS_JOB, queueAlertEmails),
    defineJobHandler(EMAIL_ALERT_JOB, emailUnreadAlert),
  ],
  runDailyCheck: expirePushTokens,
};
