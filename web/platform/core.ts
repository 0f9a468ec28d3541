import type { CoreServices } from '../../src/platform/core';
import { keyboardFocus } from './keyboardFocus';
import { createLazyView } from './lazyView';

const operatingSystem = /iPhone|iPad|Android|Windows|Mac|Linux/.exec(navigator.userAgent)?.[0];

function guardAgainstExit(): () => void {
  const requestConfirmation = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', requestConfirmation);
  return () => window.removeEventListener('beforeunload', requestConfirmation);
}

export const coreServices: CoreServices = {
  defaultServerUrl: window.location.origin,
  canChangeServer: false,
  deviceName: operatingSystem ? `Web · ${operatingSystem}` : 'Web',
  tokenStorage: null,
  httpAdapter: 'xhr',
  DateTimeInput: createLazyView('DateTimeInput', () => import('./DateTimeInput')),
  guardAgainstExit,
  keyboardFocus,
  copyText: text => navigator.clipboard.writeText(text),
};
