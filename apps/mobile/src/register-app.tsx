import '@expo/metro-runtime';
import type { AppPaymentProvider } from '@shuttle/domain/payment-provider';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { setApiUrl } from './api/client';
import { persistQueries } from './api/query-persistence';
import { storedSession } from './api/session';
import { handleDeviceFixes } from './features/runs/location-sharing';
import { sendQueues } from './features/runs/send-queues';
import { defineBackgroundUpload } from './platform/background-upload';
import { getDefaultApiUrl, prepareHost } from './platform/host';
import { defineLocationTask } from './platform/location';
import { deleteToken } from './platform/token-store';
import { Root } from './root';

type AppOptions = {
  payments?: AppPaymentProvider;
  /** Rendered beside the screens, for a payment provider that draws its own sheet. */
  overlay?: ReactNode;
  apiUrl?: string;
};

/** Every entry file calls this as it loads. That includes a headless start, which renders nothing. */
export function registerApp({ payments, overlay, apiUrl = getDefaultApiUrl() }: AppOptions): void {
  setApiUrl(apiUrl);
  prepareHost();
  // An iOS keychain entry outlives an uninstall; the stored session does not.
  if (!storedSession.get()) deleteToken();
  persistQueries();
  defineLocationTask(handleDeviceFixes);
  defineBackgroundUpload(sendQueues);
  registerRootComponent(() => <Root payments={payments}>{overlay}</Root>);
}
