import type { CoreServices } from '../../src/platform/core';
import { DateTimeInput } from './DateTimeInput';

const operatingSystem = /iPhone|iPad|Android|Windows|Mac|Linux/.exec(navigator.userAgent)?.[0];

export const coreServices: CoreServices = {
  defaultServerUrl: window.location.origin,
  canChangeServer: false,
  deviceName: operatingSystem ? `Web · ${operatingSystem}` : 'Web',
  tokenStorage: null,
  httpAdapter: 'xhr',
  DateTimeInput,
  copyText: text => navigator.clipboard.writeText(text),
};
