import type { Module } from '../module.ts';

export const dashboardModule: Module = { routes: [] };
