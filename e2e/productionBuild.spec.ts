import { readdir, readFile } from 'node:fs/promises';
import { TEST_LOGINS } from '../server/dev/demo/testLogins.ts';
import { expect, test } from './support/fixtures.ts';

/** A test login, an import from a dev/ directory, a development route, or a fake. */
const DEVELOPMENT_CODE = new RegExp(
  `@${TEST_LOGINS.admin.email.split('@')[1]}|[.'"\`}]/dev[/'"\`]|createFake`,
);

for (const directory of ['web/dist', 'server/dist']) {
  test(`${directory} contains no development code`, async () => {
    const directoryUrl = new URL(`../${directory}/`, import.meta.url);
    const fileNames = await readdir(directoryUrl, { recursive: true });
    const scriptNames = fileNames.filter(name => /\.(m?js|html)$/.test(name));
    expect(scriptNames).not.toEqual([]);
    for (const name of scriptNames) {
      const content = await readFile(new URL(name, directoryUrl), 'utf8');
      expect(content.match(DEVELOPMENT_CODE)?.[0], name).toBeUndefined();
    }
  });
}

test('the browser refuses a script injected into the page', async ({ page, server }) => {
  await page.goto(server.url);
  await expect(page.addScriptTag({ content: 'document.title = "injected"' })).rejects.toThrow(
    /Content Security Policy/,
  );
});

test('the calendar requests its shifts before the views have loaded', async ({
  department,
  openApp,
}) => {
  const page = await openApp(department.admin, '/settings', { serviceWorkers: 'block' });
  // A request that no handler continues stays pending.
  await page.route(/\/static\/(views|react-native-web)-/, () => {});
  const shiftsResponse = page.waitForResponse(/\/api\/shifts\?.*from=2030-/);

  await page.goto('/calendar?date=2030-06-15', { waitUntil: 'commit' });

  expect((await shiftsResponse).status()).toBe(200);
});

test('the entry point does not load react-native-web', async ({ page, server }) => {
  await page.route(/\/static\/views-/, () => {});
  const viewsRequest = page.waitForRequest(/\/static\/views-/);

  await page.goto(server.url, { waitUntil: 'commit' });
  await viewsRequest;

  await expect(page.locator('#react-native-stylesheet')).toHaveCount(0);
});
