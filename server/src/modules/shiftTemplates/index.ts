import type { Module } from '../module.ts';

export const shiftTemplatesModule: Module = { routes: [] };
