export async function seedReplacements(): Promise<void> {}
