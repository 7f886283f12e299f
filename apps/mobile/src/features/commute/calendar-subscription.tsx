import {
  createCalendarFeed,
  getCalendar,
  revokeCalendarFeed,
} from '@shuttle/domain/contract/commute';
import { buildRequestPath } from '@shuttle/domain/contract/endpoint';
import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { Linking, Platform } from 'react-native';
import { getApiUrl } from '../../api/client';
import { useApiMutation } from '../../api/queries';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Detail, ErrorText } from '../../ui/text';

function ActiveSubscription({ token }: { token: string }) {
  const url = getApiUrl() + buildRequestPath(getCalendar, { params: { token } });
  const copying = useMutation({ mutationFn: () => setStringAsync(url) });
  const revocation = useApiMutation(revokeCalendarFeed, 'bookings');

  return (
    <Column padded>
      <Detail>
        Subscribe to this link in your calendar app. Anyone who has it can see your trips.
      </Detail>
      <Detail selectable tone="text">
        {url}
      </Detail>
      <Row gap={8} wrap>
        {/* Android has no handler for webcal: links. */}
        {Platform.OS !== 'android' && (
          <Button
            grow
            icon="calendar"
            label="Subscribe"
            onPress={() => Linking.openURL(url.replace(/^https?/, 'webcal'))}
          />
        )}
        <Button grow label={copying.data ? 'Copied' : 'Copy link'} onPress={copying.mutate} />
      </Row>
      <ErrorText message={revocation.error?.message} />
      <Button
        variant="danger"
        label="Revoke the link"
        isBusy={revocation.isPending}
        onPress={() => revocation.mutate({})}
      />
    </Column>
  );
}

export function CalendarSubscription({ token }: { token: string | null }) {
  const creation = useApiMutation(createCalendarFeed, 'bookings');
  if (token) return <ActiveSubscription token={token} />;
  return (
    <Column padded>
      <Detail>See your trips in your own calendar. It follows changes and cancellations.</Detail>
      <ErrorText message={creation.error?.message} />
      <Button
        icon="calendar"
        label="Create a calendar link"
        isBusy={creation.isPending}
        onPress={() => creation.mutate({})}
      />
    </Column>
  );
}
