export async function prefetchAlerts(): Promise<void> {}
