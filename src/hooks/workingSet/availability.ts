export async function prefetchAvailability(): Promise<void> {}
