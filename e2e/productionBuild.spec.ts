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
