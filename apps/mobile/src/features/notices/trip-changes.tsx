import { markNoticesRead } from '@shuttle/domain/contract/notices';
import { useApiMutation } from '../../api/queries';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useOpenNotice, useUnreadNotices } from './notice-queries';

/** Changes to upcoming trips stay in view until they are read. */
export function TripChanges() {
  const changes = useUnreadNotices().data?.trip_changes ?? [];
  const openNotice = useOpenNotice();
  const markRead = useApiMutation(markNoticesRead, 'notices');

  return changes.map((notice) => (
    <Banner
      key={notice.id}
      icon="bell"
      title={notice.title}
      detail={notice.body}
      onDismiss={() => markRead.mutate({ body: { id: notice.id } })}
    >
      <Button
        label="View"
        accessibleLabel={`View: ${notice.title}`}
        onPress={() => openNotice(notice)}
      />
    </Banner>
  ));
}
