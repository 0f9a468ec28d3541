import { test as base } from '@playwright/test';
import { provideDepartment } from '../support/fixtures.ts';
import { startProductionServer } from '../support/productionServer.ts';

/** Each test stops processes, so it has its own server. */
export const test = base.extend({
  environment: { LISTEN_HOST: '127.0.0.1', PGAPPNAME: 'tocsin' },
  server: async ({ environment }, provide) => {
    const server = await startProductionServer(environment);
    await provide(server);
    await server.stop();
  },
  department: provideDepartment,
});
