import type { Module } from '../module.ts';

export const replacementsModule: Module = { routes: [] };
