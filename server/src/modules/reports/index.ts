import type { Module } from '../module.ts';

export const reportsModule: Module = { routes: [] };
