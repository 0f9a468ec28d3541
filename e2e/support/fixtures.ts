import { test as base, expect } from '@playwright/test';
import { createApiClient, createEmail } from './apiClient.ts';
import { startProductionServer } from './productionServer.ts';

export { expect };

export const DESKTOP = { viewport: { width: 1440, height: 900 } };

export async function signIn(page, server, email) {
  await page.getByLabel('Courriel').fill(email);
  await page.getByRole('button', { name: 'Recevoir un code' }).click();
  const codeInput = page.getByLabel('Code à six chiffres');
  await codeInput.fill(await server.mail.takeSignInCode(email));
  await expect(codeInput).toBeHidden();
}

/** A new department with one station. Each member has an `api` client for setup. */
export async function provideDepartment({ server }, provide) {
  // All tests sign in from one IP address.
  await server.database.pool.query('DELETE FROM rate_limits');
  const api = await createApiClient(server, createEmail());
  await api.post('/departments', {
    name: 'SSI de test',
    province: 'QC',
    stationName: 'Caserne 1',
    displayName: 'Hélène Bergeron',
  });
  const [{ member, department }] = (await api.get('/me')).memberships;
  const [stationId] = member.stationIds;

  async function addMember(fields) {
    const email = createEmail();
    const added = await api.post('/members', {
      email,
      role: 'firefighter',
      employment: 'part_time',
      stationIds: [stationId],
      skills: [],
      ...fields,
    });
    const memberApi = await createApiClient(server, email);
    return { ...added, api: memberApi };
  }
  await provide({ ...department, stationId, admin: { ...member, api }, addMember });
}

export const test = base.extend({
  server: [
    // Playwright requires the destructuring pattern, even when it is empty.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const server = await startProductionServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  department: provideDepartment,

  /** Opens `path` in a new browser context, and signs in through the screens. */
  openApp: async ({ browser, server }, provide) => {
    const contexts = [];
    const pageErrors = [];
    await provide(async ({ email }, path = '/', contextOptions = {}) => {
      const context = await browser.newContext({ baseURL: server.url, ...contextOptions });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error));
      await page.goto(path);
      await signIn(page, server, email);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
