import type { Module } from '../module.ts';

export const offboardingModule: Module = { routes: [] };
