import { withdrawRouteRequest, type RouteRequest } from '@shuttle/domain/contract/requests';
import { formatWeekdays } from '@shuttle/domain/format';
import { router } from 'expo-router';
import { useApiMutation } from '../../api/queries';
import { Button } from '../../ui/button';
import { Status, type StatusStyle } from '../../ui/figures';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Detail, ErrorText, Text } from '../../ui/text';

const STATUS_STYLES: Record<RouteRequest['status'], StatusStyle> = {
  open: { label: 'Open', tone: 'accent' },
  planned: { label: 'Planned', tone: 'positive' },
  opened: { label: 'Route opened', tone: 'positive' },
  declined: { label: 'Declined', tone: 'muted' },
};

export function RequestRow({ request }: { request: RouteRequest }) {
  const withdrawal = useApiMutation(withdrawRouteRequest, 'requests');
  const { link, status, similar_rider_count: similarCount } = request;
  const journey = `${request.origin_label} to ${request.dest_label}`;
  const removeLabel = status === 'open' || status === 'planned' ? 'Withdraw' : 'Remove';

  return (
    <ListRow>
      <Column fill gap={2}>
        <Status {...STATUS_STYLES[status]} />
        <Text variant="strong">{journey}</Text>
        <Detail>{`By ${request.arrive_by} · ${formatWeekdays(request.weekdays)}`}</Detail>
        {request.note ? <Detail>{request.note}</Detail> : null}
        {similarCount !== null && (
          <Detail tone="positive">{`${similarCount} others asked for a similar journey`}</Detail>
        )}
        <ErrorText message={withdrawal.error?.message} />
        <Row spread>
          <Button
            variant="link"
            label={removeLabel}
            accessibleLabel={`${removeLabel} ${journey}`}
            isBusy={withdrawal.isPending}
            onPress={() => withdrawal.mutate({ params: { id: request.id } })}
          />
          {link !== null && <Button label="See the van" onPress={() => router.push(link)} />}
        </Row>
      </Column>
    </ListRow>
  );
}
