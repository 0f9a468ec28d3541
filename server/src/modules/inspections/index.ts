import type { Module } from '../module.ts';

export const inspectionsModule: Module = { routes: [] };
