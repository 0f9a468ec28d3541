import { expect } from '@playwright/test';

function listStoredKeys(page) {
  return page.evaluate(async () => {
    const getResult = request =>
      new Promise(resolve => request.addEventListener('success', () => resolve(request.result)));
    const database = await getResult(indexedDB.open('keyval-store'));
    return getResult(database.transaction('keyval').objectStore('keyval').getAllKeys());
  });
}

/** Waits until the app, and a query whose key contains `queryKeyItem`, are stored in the browser. */
export async function waitUntilStored(page, queryKeyItem) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await expect
    .poll(() => listStoredKeys(page))
    .toContainEqual(expect.stringContaining(`"${queryKeyItem}"`));
}
