import type { Module } from '../module.ts';

export const memberDocumentsModule: Module = { routes: [] };
