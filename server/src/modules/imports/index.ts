import { defineJobHandler } from '../../jobs/job.ts';
import type { Module } from '../module.ts';
import { importRoutes } from './routes.ts';
import { DELETE_IMPORT_JOB, deleteImport } from './service.ts';

export const importsModule: Module = {
  routes: importRoutes,
  jobHandlers: [defineJobHandler(DELETE_IMPORT_JOB, deleteImport)],
};
