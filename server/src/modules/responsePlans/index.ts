import type { Module } from '../module.ts';

export const responsePlansModule: Module = { routes: [] };
