import type { ExpoPushMessage, ExpoPushReceipt, ExpoPushTicket } from 'expo-server-sdk';
import { Agent } from 'undici';

export type PushService = {
  /** Returns one ticket per message, in order. */
  send: (messages: ExpoPushMessage[]) => Promise<ExpoPushTicket[]>;
  getReceipts: (ticketIds: string[]) => Promise<Record<string, ExpoPushReceipt>>;
};

const PUSH_TIMEOUT_MS = 10_000;

export async function createPushService(accessToken: string | undefined): Promise<PushService> {
  // The SDK reads EXPO_BASE_URL when it loads, which must follow the entry point's set-up.
  const { Expo } = await import('expo-server-sdk');
  const httpAgent = new Agent({ headersTimeout: PUSH_TIMEOUT_MS, bodyTimeout: PUSH_TIMEOUT_MS });
  const expo = new Expo({ accessToken, httpAgent });
  return {
    send: (messages) => expo.sendPushNotificationsAsync(messages),
    getReceipts: (ticketIds) => expo.getPushNotificationReceiptsAsync(ticketIds),
  };
}
