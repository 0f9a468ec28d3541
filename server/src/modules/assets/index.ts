import type { Module } from '../module.ts';

export const assetsModule: Module = { routes: [] };
