import { createMMKV } from 'react-native-mmkv';

/**
 * Each entry is JSON of `{ version, value }`. A release that changes a stored shape raises this
 * number and converts older entries in `readEntry`; it never discards them.
 */
const STORAGE_FORMAT_VERSION = 1;

/** Entries under this prefix belong to the signed-in account, and are removed with its session. */
export const ACCOUNT_KEY_PREFIX = 'account/';

export const deviceStorage = createMMKV({ id: 'shuttle' });

export function readEntry<Value>(key: string): Value | undefined {
  const text = deviceStorage.getString(key);
  return text === undefined ? undefined : (JSON.parse(text) as { value: Value }).value;
}

export function writeEntry(key: string, value: unknown): void {
  deviceStorage.set(key, JSON.stringify({ version: STORAGE_FORMAT_VERSION, value }));
}

export function listKeys(prefix: string): string[] {
  return deviceStorage.getAllKeys().filter((key) => key.startsWith(prefix));
}
