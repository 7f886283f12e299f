import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'session-token';

// The default, WHEN_UNLOCKED, would stop a driver's uploads whenever the screen locks.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Throws if the phone has not been unlocked since it started. That is not a sign-out. */
export function readToken(): string | null {
  return SecureStore.getItem(TOKEN_KEY, OPTIONS);
}

export function saveToken(token: string): void {
  SecureStore.setItem(TOKEN_KEY, token, OPTIONS);
}

export function deleteToken(): void {
  // If the keychain is locked, the next signed-out launch deletes it.
  SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS).catch(console.warn);
}
