import type { Account } from '@shuttle/domain/contract/accounts';
import { deleteToken, saveToken } from '../platform/token-store';
import { ACCOUNT_KEY_PREFIX, deviceStorage, listKeys } from '../storage/device-storage';
import { createStoredValue, useStoredValue } from '../storage/stored-value';
import { queryClient } from './query-client';

type Session = { account: Account; isCardStepPending: boolean };

export const storedSession = createStoredValue<Session | null>(
  `${ACCOUNT_KEY_PREFIX}session`,
  null,
);

/** Which group of screens the session may see. */
export function getStage(session: Session | null) {
  if (!session) return 'sign_in';
  if (!session.account.name) return 'name';
  if (session.isCardStepPending && session.account.role === 'rider') return 'card';
  return session.account.role;
}

/** Undefined while signed out, which a signed-in screen sees for one render as it unmounts. */
export function useAccount(): Account | undefined {
  return useStoredValue(storedSession)?.account;
}

function clearAccountData(): void {
  queryClient.clear();
  for (const key of listKeys(ACCOUNT_KEY_PREFIX)) deviceStorage.remove(key);
}

export function startSession(token: string, account: Account): void {
  clearAccountData();
  saveToken(token);
  storedSession.set({ account, isCardStepPending: account.role === 'rider' && !account.card });
}

/** Removes everything that the account left on the device, except a driver's unsent actions. */
export function endSession(): void {
  clearAccountData();
  deleteToken();
}

/** Ignores a response that arrives after its account has signed out. */
export function saveAccount(account: Account): void {
  const session = storedSession.get();
  if (session?.account.id === account.id) storedSession.set({ ...session, account });
}

export function completeCardStep(): void {
  const session = storedSession.get();
  if (session) storedSession.set({ ...session, isCardStepPending: false });
}
