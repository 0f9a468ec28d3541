import type { Module } from '../module.ts';

export const availabilityModule: Module = { routes: [] };
