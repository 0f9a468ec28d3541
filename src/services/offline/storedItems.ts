import { getPlatform } from '../../platform';

async function listKeys(prefix: string): Promise<string[]> {
  const keys = await getPlatform().keyValueStorage.getAllKeys();
  return keys.filter(key => key.startsWith(prefix));
}

export async function readStoredItems(prefix: string): Promise<[key: string, value: string][]> {
  const { keyValueStorage } = getPlatform();
  const keys = await listKeys(prefix);
  const items = await Promise.all(
    keys.map(async key => ({ key, value: await keyValueStorage.getItem(key) })),
  );
  return items.flatMap(({ key, value }) => (value === null ? [] : [[key, value]]));
}

export async function removeStoredItems(prefix: string): Promise<void> {
  const { keyValueStorage } = getPlatform();
  await Promise.all((await listKeys(prefix)).map(key => keyValueStorage.removeItem(key)));
}
