import type { Module } from '../module.ts';

export const ppeModule: Module = { routes: [] };
