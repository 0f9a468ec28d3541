/** For a query about the device's own state: it runs offline, and its result is never stored. */
export const DEVICE_QUERY_OPTIONS = { networkMode: 'always', meta: { isTransient: true } } as const;
