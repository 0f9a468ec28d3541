export async function seedAssets(): Promise<void> {}
