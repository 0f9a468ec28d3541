export async function seedAvailability(): Promise<void> {}
