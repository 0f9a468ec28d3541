import type { Module } from '../module.ts';

export const assignmentsModule: Module = { routes: [] };
