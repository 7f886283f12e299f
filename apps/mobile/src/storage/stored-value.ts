import { useSyncExternalStore } from 'react';
import { deviceStorage, readEntry, writeEntry } from './device-storage';

export type StoredValue<Value> = {
  get: () => Value;
  /** Durable when it returns. */
  set: (value: Value) => void;
};

/** A typed entry that always reads the store, which a background task may also have written. */
export function createStoredValue<Value>(key: string, defaultValue: Value): StoredValue<Value> {
  // Returning the same object for unchanged text keeps React from rendering again.
  let parsed: { text: string | undefined; value: Value } = { text: undefined, value: defaultValue };

  function get(): Value {
    const text = deviceStorage.getString(key);
    if (text !== parsed.text) parsed = { text, value: readEntry<Value>(key) ?? defaultValue };
    return parsed.value;
  }

  return { get, set: (value) => writeEntry(key, value) };
}

function subscribeToStorage(onChange: () => void): () => void {
  const listener = deviceStorage.addOnValueChangedListener(onChange);
  return () => listener.remove();
}

export function useStoredValue<Value>(storedValue: StoredValue<Value>): Value {
  return useSyncExternalStore(subscribeToStorage, storedValue.get);
}
