import { defineJobHandler } from '../../jobs/job.ts';
import type { Module } from '../module.ts';
import { SEND_INVITATION_JOB, sendInvitation } from './invitationService.ts';
import { memberRoutes } from './routes.ts';

export const membersModule: Module = {
  routes: memberRoutes,
  jobHandlers: [defineJobHandler(SEND_INVITATION_JOB, sendInvitation)],
};
