import type { Module } from '../module.ts';
import { authRoutes } from './routes.ts';
import { deleteExpiredCredentials } from './sessionService.ts';
import { sendSignInCodeHandler } from './signInCodeService.ts';

export const authModule: Module = {
  routes: authRoutes,
  jobHandlers: [
    sendSignInCodeHandler,
    { name: 'delete_expired_credentials', schedule: '0 8 * * *', run: deleteExpiredCredentials },
  ],
};
