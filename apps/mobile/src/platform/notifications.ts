import { PUSH_CHANNEL_ID, type Notice } from '@shuttle/domain/contract/notices';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { NotificationPermission, TappedNotice } from './types';

function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Android 13 shows no permission prompt until a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(PUSH_CHANNEL_ID, {
    name: 'Trips',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export async function getNotificationPermission(): Promise<NotificationPermission> {
  return toPermission(await Notifications.getPermissionsAsync());
}

export async function requestNotificationPermission(): Promise<NotificationPermission> {
  await createChannel();
  return toPermission(await Notifications.requestPermissionsAsync());
}

/** Rejects with no connection, and in a build without an EAS project id. */
export async function getPushToken(): Promise<string | null> {
  await createChannel();
  return (await Notifications.getExpoPushTokenAsync()).data;
}

/** Also reports the tap that launched the app. Returns a function that stops listening. */
export function listenForNoticeTaps(onTap: (notice: TappedNotice) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const { notice_id: id, link } = response?.notification.request.content.data ?? {};
    if (typeof id !== 'string') return;
    Notifications.clearLastNotificationResponse();
    onTap({ id, link: typeof link === 'string' ? link : null });
  }

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

/** On a phone, the server's push is what shows the notice. */
export function showNoticeWithoutPush(_notice: Notice): void {}

export function dismissNotifications(): void {
  void Notifications.dismissAllNotificationsAsync();
}
