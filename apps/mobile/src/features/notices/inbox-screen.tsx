import { markNoticesRead, type Notice } from '@shuttle/domain/contract/notices';
import { formatDate } from '@shuttle/domain/format';
import { useApiMutation, usePagedQuery } from '../../api/queries';
import { navigateBack } from '../../navigation/navigate';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Status } from '../../ui/figures';
import { Column, Row, SectionHeading } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { QueryList } from '../../ui/query-list';
import { Screen } from '../../ui/screen';
import { Detail, ErrorText, Label, Text } from '../../ui/text';
import { fetchNotices, useOpenNotice, useUnreadNotices } from './notice-queries';

function NoticeRow({ notice, onPress }: { notice: Notice; onPress: () => void }) {
  return (
    <ListRow onPress={onPress}>
      <Column fill gap={2}>
        <Row spread>
          <Label>{`${formatDate(notice.date)} · ${notice.time}`}</Label>
          {!notice.is_read && <Status label="New" tone="accent" />}
        </Row>
        <Text variant="strong">{notice.title}</Text>
        <Detail>{notice.body}</Detail>
      </Column>
    </ListRow>
  );
}

function UnreadHeading({ latestId }: { latestId: string }) {
  const count = useUnreadNotices().data?.count;
  const markRead = useApiMutation(markNoticesRead, 'notices');
  if (!count) return null;
  return (
    <SectionHeading title={`${count} unread`}>
      <Button
        variant="link"
        label="Mark all as read"
        isBusy={markRead.isPending}
        onPress={() => markRead.mutate({ body: { id: latestId, include_earlier: true } })}
      />
      <ErrorText message={markRead.error?.message} />
    </SectionHeading>
  );
}

export function InboxScreen() {
  const notices = usePagedQuery(['notices', 'inbox'], fetchNotices);
  const openNotice = useOpenNotice();
  const latest = notices.data?.[0];
  return (
    <Screen title="Inbox">
      <QueryList
        query={notices}
        items={notices.data}
        header={latest && <UnreadHeading latestId={latest.id} />}
        renderItem={(notice) => <NoticeRow notice={notice} onPress={() => openNotice(notice)} />}
        emptyState={
          <EmptyState
            icon="bell"
            title="Nothing yet"
            detail="Confirmations, delays and changes arrive here."
          >
            <Button label="Go back" onPress={navigateBack} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
