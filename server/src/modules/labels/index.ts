import type { Module } from '../module.ts';

export const labelsModule: Module = { routes: [] };
