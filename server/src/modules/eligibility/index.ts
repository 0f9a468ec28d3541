import type { Module } from '../module.ts';

export const eligibilityModule: Module = { routes: [] };
