export async function seedPpe(): Promise<void> {}
