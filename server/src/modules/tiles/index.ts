import type { Module } from '../module.ts';

export const tilesModule: Module = { routes: [] };
