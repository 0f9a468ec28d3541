// Android's AsyncStorage cannot read a row above 2 MB, so a large value is stored in parts.
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../offline';

/** In UTF-16 units, of at most 3 bytes each. Only the last part of a value is shorter. */
const PART_LENGTH = 500_000;
const PART_KEY_PREFIX = 'part|';
const LOW_SURROGATE = /[\udc00-\udfff]/;

function getPartKey(key: string, index: number): string {
  return index === 0 ? key : `${PART_KEY_PREFIX}${index}|${key}`;
}

function splitValue(value: string): string[] {
  if (value.length < PART_LENGTH) return [value];
  const end = LOW_SURROGATE.test(value.charAt(PART_LENGTH)) ? PART_LENGTH + 1 : PART_LENGTH;
  return [value.slice(0, end), ...splitValue(value.slice(end))];
}

async function readParts(key: string, firstIndex: number): Promise<string | null> {
  const part = await AsyncStorage.getItem(getPartKey(key, firstIndex));
  if (part === null || part.length < PART_LENGTH) return part;
  return part + ((await readParts(key, firstIndex + 1)) ?? '');
}

/** Includes the parts that an earlier, longer value left behind. */
async function removeParts(key: string): Promise<void> {
  const partKeys = [key];
  while ((await AsyncStorage.getItem(getPartKey(key, partKeys.length))) !== null) {
    partKeys.push(getPartKey(key, partKeys.length));
  }
  await AsyncStorage.multiRemove(partKeys);
}

export const keyValueStorage: KeyValueStorage = {
  getItem: key => readParts(key, 0),
  setItem: (key, value) =>
    AsyncStorage.multiSet(splitValue(value).map((part, index) => [getPartKey(key, index), part])),
  removeItem: removeParts,
  getAllKeys: async () =>
    (await AsyncStorage.getAllKeys()).filter(key => !key.startsWith(PART_KEY_PREFIX)),
};
