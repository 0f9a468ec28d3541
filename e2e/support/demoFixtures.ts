import { seedDemoRecords } from './demoRecords.ts';
import { test as base, expect } from './fixtures.ts';

export const test = base.extend({
  /** The demo department's value for each path parameter. */
  demoParameters: [
    async ({ server }, provide) => provide(await seedDemoRecords(server)),
    { scope: 'worker', auto: true, timeout: 180_000 },
  ],

  baseURL: async ({ server }, provide) => {
    // The tests share the demo's email addresses.
    await server.database.pool.query('DELETE FROM rate_limits');
    await provide(server.url);
  },

  /** Shows a path without reloading the app, and waits until its screen has loaded. */
  openPath: async ({ page }, provide) => {
    const pendingRequests = new Set();
    page.on('request', request => pendingRequests.add(request));
    page.on('response', response => pendingRequests.delete(response.request()));
    page.on('requestfailed', request => pendingRequests.delete(request));

    await provide(async path => {
      await pushPath(page, path);
      // A paged list keeps a skeleton below the viewport.
      await expect(page.locator('[role=progressbar]:visible').first()).not.toBeInViewport();
      await expect
        .poll(() => [...pendingRequests].map(request => request.url()), { intervals: [50] })
        .toEqual([]);
      await waitForNextFrame(page);
    });
  },
});

function waitForNextFrame(page) {
  return page.evaluate(
    () => new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve))),
  );
}

/** The navigator handles `popstate` as a deep link. */
async function pushPath(page, path) {
  await page.evaluate(url => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  await waitForNextFrame(page);
}
