import type { Module } from '../module.ts';

export const buildingsModule: Module = { routes: [] };
