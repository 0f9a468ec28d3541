export async function prefetchAssets(): Promise<void> {}
