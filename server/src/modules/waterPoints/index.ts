import type { Module } from '../module.ts';

export const waterPointsModule: Module = { routes: [] };
