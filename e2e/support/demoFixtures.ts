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
      await expect(async () => {
        await waitForNextFrame(page);
        expect(await isScreenLoaded(page)).toBe(true);
        expect([...pendingRequests].map(request => request.url())).toEqual([]);
      }).toPass({ intervals: [50], timeout: 60_000 });
    });
  },
});

/** Ignores the skeleton that a paged list keeps below the viewport. */
function isScreenLoaded(page) {
  return page.evaluate(() => {
    const isShown = selector =>
      [...document.querySelectorAll(selector)].some(
        element => element.checkVisibility() && element.getBoundingClientRect().top < innerHeight,
      );
    return isShown('main') && !isShown('[role=progressbar]');
  });
}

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
