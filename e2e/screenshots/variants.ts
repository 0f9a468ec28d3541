const PHONE = { width: 360, height: 800 };
const TABLET = { width: 820, height: 1180 };
const DESKTOP = { width: 1440, height: 900 };

/** Every API request except those that keep the session open. */
const DATA_REQUEST = /\/api\/(?!auth\/|me$|health\/)/;

async function switchToEnglish({ page, openPath }) {
  await openPath('/settings');
  await page.getByRole('button', { name: /Langue/ }).click();
  await page.getByRole('radio', { name: 'English' }).click();
}

async function disableNetwork({ page, openPath, paths }) {
  for (const path of paths) await openPath(path);
  await page.context().setOffline(true);
}

export const VARIANTS = {
  'phone-light': { viewport: PHONE },
  'phone-dark': { viewport: PHONE, colorScheme: 'dark' },
  'tablet-light': { viewport: TABLET },
  'tablet-dark': { viewport: TABLET, colorScheme: 'dark' },
  'desktop-light': { viewport: DESKTOP },
  'desktop-dark': { viewport: DESKTOP, colorScheme: 'dark' },
  loading: {
    viewport: PHONE,
    isLoading: true,
    beforeSignIn: page => page.route(DATA_REQUEST, () => {}),
  },
  error: {
    viewport: PHONE,
    beforeSignIn: page =>
      page.route(DATA_REQUEST, route =>
        route.fulfill({ status: 500, json: { code: 'internal_error' } }),
      ),
  },
  offline: { viewport: PHONE, afterSignIn: disableNetwork },
  empty: { viewport: PHONE, isEmpty: true },
  english: { viewport: PHONE, afterSignIn: switchToEnglish },
};
