/** Loads the adapter as a build with `sentryDsn` does, and returns the options given to Sentry. */
function loadSentryOptions(sentryDsn) {
  const init = jest.fn();
  jest.resetModules();
  jest.doMock('@sentry/react-native', () => ({ init }));
  jest.doMock('../../../app.json', () => ({ sentryDsn }));
  jest.requireActual('./crashReporting');
  return init.mock.lastCall?.[0];
}

const DSN = 'https://key@sentry.test/1';

test('Sentry does not start without a DSN', () => {
  expect(loadSentryOptions('')).toBeUndefined();
});

test('the native SDKs, whose reports cannot be redacted, do not start', () => {
  expect(loadSentryOptions(DSN).enableNative).toBe(false);
});

test('a report keeps the error, its stack and the opaque id', () => {
  const frame = { function: 'saveShift', lineno: 1, colno: 42 };
  const frames = [{ ...frame, filename: 'app:///main.jsbundle' }];
  const event = {
    user: { id: 'account-1' },
    exception: { values: [{ type: 'TypeError', stacktrace: { frames } }] },
  };
  expect(loadSentryOptions(DSN).beforeSend(event)).toMatchObject({
    user: { id: 'account-1' },
    exception: { values: [{ type: 'TypeError', stacktrace: { frames: [frame] } }] },
  });
});

test('a report has no name, address, URL, breadcrumb or body', () => {
  const report = loadSentryOptions(DSN).beforeSend({
    user: { id: 'account-1', username: 'tremblay' },
    contexts: { device: { name: 'iPhone de tremblay' } },
    request: { url: 'https://tocsin.test/members?search=tremblay' },
    breadcrumbs: [{ message: 'tremblay' }],
    extra: { body: 'tremblay' },
    exception: {
      values: [
        {
          value: 'No access for tremblay@tocsin.test to https://tocsin.test/tremblay',
          stacktrace: { frames: [{ filename: 'https://tocsin.test/members/tremblay' }] },
        },
      ],
    },
  });
  expect(JSON.stringify(report)).not.toMatch(/tremblay|tocsin\.test/);
});
