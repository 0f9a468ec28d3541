import type { Module } from '../module.ts';
import { memberDocumentRoutes } from './routes.ts';

export const memberDocumentsModule: Module = { routes: memberDocumentRoutes };
