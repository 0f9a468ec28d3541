import type { Module } from '../module.ts';

export const shiftsModule: Module = { routes: [] };
