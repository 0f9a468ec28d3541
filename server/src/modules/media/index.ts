import type { Module } from '../module.ts';

export const mediaModule: Module = { routes: [] };
