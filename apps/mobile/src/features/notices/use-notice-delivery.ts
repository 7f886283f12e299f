import { savePushToken } from '@shuttle/domain/contract/notices';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { callApi } from '../../api/client';
import {
  getPushToken,
  listenForNoticeTaps,
  showNoticeWithoutPush,
} from '../../platform/notifications';
import { fetchNotices, useOpenNotice, useUnreadNotices } from './notice-queries';
import { useNotificationPermission } from './notification-permission';

async function registerPushToken(): Promise<string | null> {
  const token = await getPushToken();
  if (token) await callApi(savePushToken, { body: { token } });
  return token;
}

async function showLatestNotice(): Promise<void> {
  const [latest] = (await fetchNotices({})).items;
  if (latest && !latest.is_read) showNoticeWithoutPush(latest);
}

export function useNoticeDelivery(): void {
  // A query, so that a registration that failed offline is tried again.
  const { data: pushToken } = useQuery({
    queryKey: ['device', 'push-token'],
    queryFn: registerPushToken,
    enabled: useNotificationPermission() === 'granted',
    staleTime: Infinity,
  });

  const openNotice = useEffectEvent(useOpenNotice());
  useEffect(() => listenForNoticeTaps((notice) => openNotice(notice)), []);

  const unreadCount = useUnreadNotices().data?.count ?? Infinity;
  const previousUnreadCount = useRef(Infinity);
  useEffect(() => {
    if (pushToken === null && unreadCount > previousUnreadCount.current)
      showLatestNotice().catch(console.warn);
    previousUnreadCount.current = unreadCount;
  }, [pushToken, unreadCount]);
}
