import { fileURLToPath } from 'node:url';
import { TEST_LOGINS } from '../../server/dev/demo/testLogins.ts';
import { test } from '../support/demoFixtures.ts';
import { DEMO_ROUTES, listParameterNames, resolvePath } from '../support/demoRoutes.ts';
import { signIn } from '../support/fixtures.ts';
import { VARIANTS } from './variants.ts';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url));
const ROUTE_FILTER = new RegExp(process.env.ROUTE ?? '');
/** Long enough for a screen's code to load. Its data never does. */
const SKELETON_DELAY_MS = 1500;

function listRoutes(role, { isEmpty }) {
  const routes = DEMO_ROUTES.filter(route => route.role === role && ROUTE_FILTER.test(route.name));
  if (!isEmpty) return routes;
  // A new department has one administrator and no record.
  return routes.filter(({ path }) => role === 'admin' && listParameterNames(path).length === 0);
}

for (const [variantName, variant] of Object.entries(VARIANTS)) {
  test.describe(variantName, () => {
    test.use({ viewport: variant.viewport, colorScheme: variant.colorScheme ?? 'light' });

    for (const role of ['admin', 'firefighter']) {
      const routes = listRoutes(role, variant);
      if (routes.length === 0) continue;

      test(role, async ({ page, server, department, demoParameters, openPath }) => {
        const paths = routes.map(({ path }) => resolvePath(path, demoParameters));
        const { email } = variant.isEmpty ? department.admin : TEST_LOGINS[role];
        await variant.beforeSignIn?.(page);
        await page.goto('/');
        await page.getByLabel('Courriel').waitFor();
        await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variantName}/SignIn.png` });
        await signIn(page, server, email);
        await variant.afterSignIn?.({ page, openPath, paths });
        // Leaves no control hovered.
        await page.mouse.move(variant.viewport.width - 1, 0);

        for (const [index, { name }] of routes.entries()) {
          if (variant.isLoading) {
            // A reload restarts the requests, which would otherwise time out.
            await page.goto(paths[index]);
            await page.getByRole('main').waitFor();
            await page.waitForTimeout(SKELETON_DELAY_MS);
          } else {
            await openPath(paths[index]);
          }
          await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variantName}/${name}-${role}.png` });
        }
      });
    }
  });
}
