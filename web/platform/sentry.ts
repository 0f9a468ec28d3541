import { dedupeIntegration, globalHandlersIntegration, init } from '@sentry/browser';
import { sentryDsn } from '../../app.json';
import { version } from '../../package.json';
import { SENTRY_PRIVACY_OPTIONS } from '../../src/platform/sentryOptions';

export { setUser } from '@sentry/browser';

init({
  ...SENTRY_PRIVACY_OPTIONS,
  dsn: sentryDsn,
  release: version,
  defaultIntegrations: [globalHandlersIntegration(), dedupeIntegration()],
});
