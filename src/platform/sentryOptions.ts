import type { ErrorEvent, Exception } from '@sentry/browser';

const URL_PATTERN = /\b[a-z]+:\/\/\S+/gi;
const EMAIL_PATTERN = /[^\s@]+@[^\s@]+/g;

/** A frame of an inline script is named after the page, whose URL can hold a record's id. */
function getScriptName(filename = ''): string | undefined {
  return /[^/]+\.(m?js|bundle|jsbundle)$/.exec(filename)?.[0];
}

function redactException({ type, value, mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    value: value?.replace(URL_PATTERN, '[url]').replace(EMAIL_PATTERN, '[email]'),
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: {
      frames: stacktrace?.frames?.map(frame => ({
        filename: getScriptName(frame.filename),
        function: frame.function,
        lineno: frame.lineno,
        colno: frame.colno,
      })),
    },
  };
}

/** An allowlist, so that a field added by a later SDK is not sent. */
function redactEvent(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, dist, environment, sdk } = event;
  return {
    type,
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    sdk,
    user: { id: event.user?.id },
    exception: { values: event.exception?.values?.map(redactException) },
  };
}

/** What the phone and browser SDKs share. */
export const SENTRY_PRIVACY_OPTIONS = {
  sendDefaultPii: false,
  sendClientReports: false,
  maxBreadcrumbs: 0,
  beforeSend: redactEvent,
};
