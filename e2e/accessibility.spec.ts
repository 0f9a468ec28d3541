import { AxeBuilder } from '@axe-core/playwright';
import { TEST_LOGINS } from '../server/dev/demo/testLogins.ts';
import { test } from './support/demoFixtures.ts';
import { DEMO_ROUTES, resolvePath } from './support/demoRoutes.ts';
import { DESKTOP, expect, signIn } from './support/fixtures.ts';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const MAX_TAB_COUNT = 60;

const AUDITS = [
  { title: 'every route on a phone', role: 'admin', options: {} },
  {
    title: 'the firefighter’s routes in dark',
    role: 'firefighter',
    options: { colorScheme: 'dark' },
  },
  {
    title: 'the sidebar’s routes on a dark desktop',
    role: 'admin',
    options: { ...DESKTOP, colorScheme: 'dark' },
    hasDestinationsOnly: true,
  },
];

/** One of each kind of modal: the path of a screen, and the buttons that open the modal from it. */
const MODALS = {
  'action menu': ['assets/:assetId', 'Autres actions'],
  'form sheet with errors': ['assets/:assetId', 'Autres actions', 'Transférer', 'Transférer'],
  confirmation: ['settings', 'Déconnexion'],
  filters: ['members', 'Filtres'],
  'option list': ['assets', 'Casernes'],
  'searchable option list': ['administration/audit-log', 'Membre'],
  'file sources': ['certifications/new', 'Joindre'],
  'PDF viewer': ['plans/:planId', '.pdf'],
};

async function listViolations(page) {
  // Legacy mode runs in the page itself. The default opens a second page for each analysis.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}

async function tabTo(locator) {
  await expect(locator).toBeVisible();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await locator.evaluate(element => element === document.activeElement)) return;
    await locator.page().keyboard.press('Tab');
  }
  throw new Error(`${locator} has no focus after ${MAX_TAB_COUNT} presses of Tab`);
}

for (const { title, role, options, hasDestinationsOnly } of AUDITS) {
  test.describe(title, () => {
    test.use(options);

    test('no screen violates WCAG 2.2 AA or logs a warning', async ({
      page,
      server,
      demoParameters,
      openPath,
    }) => {
      test.setTimeout(600_000);
      const problems = [];
      const addProblem = text => problems.push(`${new URL(page.url()).pathname} ${text}`);
      page.on('pageerror', error => addProblem(error.message));
      page.on('console', message => {
        if (['warning', 'error'].includes(message.type())) addProblem(message.text());
      });

      await page.goto('/');
      await page.getByLabel('Courriel').waitFor();
      (await listViolations(page)).forEach(addProblem);
      await signIn(page, server, TEST_LOGINS[role].email);
      for (const route of DEMO_ROUTES) {
        if (route.role !== role || (hasDestinationsOnly && !route.isDestination)) continue;
        await openPath(resolvePath(route.path, demoParameters));
        (await listViolations(page)).forEach(addProblem);
      }

      expect(problems).toEqual([]);
    });
  });
}

for (const [title, options] of [
  ['on a phone', {}],
  ['on a dark desktop', { ...DESKTOP, colorScheme: 'dark' }],
]) {
  test.describe(title, () => {
    test.use({ ...options, contextOptions: { reducedMotion: 'reduce' } });

    test('no modal violates WCAG 2.2 AA', async ({ page, server, demoParameters, openPath }) => {
      test.setTimeout(300_000);
      await page.goto('/');
      await signIn(page, server, TEST_LOGINS.admin.email);

      for (const [modalName, [path, ...buttonNames]] of Object.entries(MODALS)) {
        await openPath(resolvePath(path, demoParameters));
        for (const name of buttonNames) await page.getByRole('button', { name }).first().click();
        await page.getByRole('dialog').waitFor();
        await expect(page.getByRole('dialog').getByRole('progressbar')).toBeHidden();

        expect.soft(await listViolations(page), modalName).toEqual([]);
        await page.keyboard.press('Escape');
      }
    });
  });
}

test.describe('with the keyboard alone', () => {
  test.use(DESKTOP);

  test('a firefighter opens a shift and requests a replacement', async ({ page, server }) => {
    await page.goto('/settings');
    await signIn(page, server, TEST_LOGINS.firefighter.email);

    await tabTo(page.getByRole('link', { name: 'Accueil' }));
    await page.keyboard.press('Enter');
    await tabTo(page.getByRole('button', { name: /Jour · Caserne 1/ }).first());
    await page.keyboard.press('Enter');
    await tabTo(page.getByRole('button', { name: 'Demander un remplacement' }));
    await page.keyboard.press('Space');
    await tabTo(page.getByRole('textbox', { name: 'Motif' }));
    await page.keyboard.type('Rendez-vous');
    await tabTo(page.getByRole('button', { name: 'Envoyer la demande' }));
    await page.keyboard.press('Enter');

    await expect(page.getByRole('heading', { name: 'Demande de remplacement' })).toBeVisible();
  });
});
