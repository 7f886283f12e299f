import { useQuery } from '@tanstack/react-query';
import { queryClient } from '../../api/query-client';
import {
  getNotificationPermission,
  requestNotificationPermission,
} from '../../platform/notifications';
import { SettingsLink } from '../../platform/settings-link';
import { Banner } from '../../ui/banner';
import { LinkRow } from '../../ui/list-row';

const PERMISSION_KEY = ['device', 'notification-permission'] as const;

/** Read again whenever the app returns to the foreground, such as from the system's settings. */
export function useNotificationPermission() {
  return useQuery({ queryKey: PERMISSION_KEY, queryFn: getNotificationPermission, staleTime: 0 })
    .data;
}

async function askForPermission(): Promise<void> {
  queryClient.setQueryData(PERMISSION_KEY, await requestNotificationPermission());
}

/** Shown until the system's question has been answered. */
export function NotificationPrompt() {
  if (useNotificationPermission() !== 'undetermined') return null;
  return (
    <LinkRow
      icon="bell"
      title="Turn on notifications"
      detail="Hear when a van is near, late or cancelled"
      onPress={askForPermission}
    />
  );
}

export function NotificationSetting() {
  const permission = useNotificationPermission();
  if (permission === 'granted') return <LinkRow icon="bell" title="Notifications are on" />;
  if (permission !== 'denied') return <NotificationPrompt />;
  return (
    <Banner
      icon="bell"
      tone="text"
      title="Notifications are off"
      detail="Changes appear only in the app."
    >
      <SettingsLink />
    </Banner>
  );
}
