import type { Module } from '../module.ts';

export const trainingModule: Module = { routes: [] };
