import { router } from 'expo-router';
import { IconButton } from '../../ui/button';
import { useUnreadNotices } from './notice-queries';

export function InboxButton() {
  const count = useUnreadNotices().data?.count ?? 0;
  return (
    <IconButton
      icon="bell"
      label={count > 0 ? `Inbox, ${count} unread` : 'Inbox'}
      badgeCount={count}
      onPress={() => router.push('/inbox')}
    />
  );
}
