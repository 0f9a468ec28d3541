import { defineJobHandler } from '../../jobs/job.ts';
import type { Module } from '../module.ts';
import { tileRoutes } from './routes.ts';
import { DELETE_TILE_CACHE_JOB, deleteTileCache } from './service.ts';

export const tilesModule: Module = {
  routes: tileRoutes,
  jobHandlers: [defineJobHandler(DELETE_TILE_CACHE_JOB, deleteTileCache)],
};
