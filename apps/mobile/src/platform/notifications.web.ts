import type { Notice } from '@shuttle/domain/contract/notices';
import type { NotificationPermission, TappedNotice } from './types';

let handleTap: ((notice: TappedNotice) => void) | undefined;
const shownNotifications: Notification[] = [];

export async function getNotificationPermission(): Promise<NotificationPermission> {
  if (!('Notification' in window)) return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export async function requestNotificationPermission(): Promise<NotificationPermission> {
  await Notification.requestPermission();
  return getNotificationPermission();
}

/** Expo's push service does not reach browsers. */
export async function getPushToken(): Promise<string | null> {
  return null;
}

export function listenForNoticeTaps(onTap: (notice: TappedNotice) => void): () => void {
  handleTap = onTap;
  return () => void (handleTap = undefined);
}

/** Shows a notice that arrived over the socket while the tab is in the background. */
export function showNoticeWithoutPush(notice: Notice): void {
  if (!document.hidden) return;
  try {
    const notification = new Notification(notice.title, { body: notice.body, tag: notice.id });
    notification.addEventListener('click', () => {
      window.focus();
      handleTap?.(notice);
    });
    shownNotifications.push(notification);
  } catch {
    // Mobile browsers have no Notification constructor. The notice is in the inbox.
  }
}

export function dismissNotifications(): void {
  for (const notification of shownNotifications.splice(0)) notification.close();
}
