import type { Module } from '../module.ts';

export const certificationsModule: Module = { routes: [] };
