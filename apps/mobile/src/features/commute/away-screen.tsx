import { addDays } from '@shuttle/domain/calendar-date';
import type { Trip } from '@shuttle/domain/contract/bookings';
import {
  addAwayPeriod,
  dateRange,
  previewAway,
  removeAwayPeriod,
  type DateRange,
} from '@shuttle/domain/contract/commute';
import { formatCount, formatDate, formatStops } from '@shuttle/domain/format';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { callApi } from '../../api/client';
import { useApiMutation, useConfigQuery } from '../../api/queries';
import { navigateBack } from '../../navigation/navigate';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { DateRangeFields } from '../../ui/date-range-fields';
import { Column, Row, SectionHeading } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { QueryFallback } from '../../ui/query-state';
import { Footer, Screen, ScrollArea } from '../../ui/screen';
import { Detail, ErrorText, Text } from '../../ui/text';
import { TimetableRow } from '../../ui/timetable-row';
import { useCommuteQuery } from './commute-query';

function TripSection({ title, trips }: { title: string; trips: Trip[] }) {
  if (trips.length === 0) return null;
  return (
    <Column role="group" aria-label={title} gap={0}>
      <SectionHeading title={title} />
      {trips.map((trip) => (
        <TimetableRow
          key={trip.id}
          time={trip.pickup_time}
          isInactive={trip.status === 'cancelled'}
          title={formatDate(trip.date)}
          detail={formatStops(trip)}
        />
      ))}
    </Column>
  );
}

function SavedPeriods() {
  const periods = useCommuteQuery().data?.away_periods ?? [];
  const removal = useApiMutation(removeAwayPeriod, 'bookings');
  if (periods.length === 0) return null;
  return (
    <>
      <SectionHeading title="You are away" />
      {periods.map(({ id, start_date, end_date }) => {
        const dates = `${formatDate(start_date)} to ${formatDate(end_date)}`;
        return (
          <ListRow key={id}>
            <Row fill spread>
              <Text>{dates}</Text>
              <Button
                variant="link"
                label="Remove"
                accessibleLabel={`Remove ${dates}`}
                onPress={() => removal.mutate({ params: { id } })}
              />
            </Row>
          </ListRow>
        );
      })}
      <Column padded>
        <ErrorText message={removal.error?.message} />
        <Detail>Removing dates does not bring back trips that were cancelled.</Detail>
      </Column>
    </>
  );
}

function AwayForm({ today }: { today: string }) {
  const [range, setRange] = useState<DateRange>({
    start_date: addDays(today, 1),
    end_date: addDays(today, 7),
  });
  const issue = dateRange.safeParse(range).error?.issues[0];
  const addition = useApiMutation(addAwayPeriod, 'bookings');
  const preview = useQuery({
    queryKey: ['bookings', 'away', range],
    queryFn: () => callApi(previewAway, { query: range }),
    enabled: !issue,
  });

  if (addition.data) {
    return (
      <>
        <ScrollArea>
          <Banner
            icon="check"
            tone="positive"
            title={`${formatCount(addition.data.cancelled.length, 'trip')} cancelled`}
            detail="Enjoy your time away."
          />
          <TripSection title="Too late to cancel" trips={addition.data.past_cutoff} />
          <SavedPeriods />
        </ScrollArea>
        <Footer>
          <Button variant="primary" label="Done" onPress={navigateBack} />
        </Footer>
      </>
    );
  }

  const cancelCount = preview.data?.cancelled.length ?? 0;
  return (
    <>
      <ScrollArea>
        <Column padded>
          <Text tone="muted">
            We cancel your trips on these dates, in both directions, and book no new ones.
          </Text>
          <DateRangeFields
            value={range}
            onChange={setRange}
            minDate={today}
            error={issue?.message}
          />
        </Column>
        {!preview.data && !issue && <QueryFallback query={preview} />}
        <TripSection title="Too late to cancel" trips={preview.data?.past_cutoff ?? []} />
        <TripSection title="Will be cancelled, free" trips={preview.data?.cancelled ?? []} />
        <SavedPeriods />
      </ScrollArea>
      <Footer>
        <ErrorText message={addition.error?.message} />
        <Button
          variant="primary"
          label={
            cancelCount > 0 ? `Cancel ${formatCount(cancelCount, 'trip')}` : 'Save these dates'
          }
          isDisabled={!preview.data}
          isBusy={addition.isPending}
          onPress={() => addition.mutate({ body: range })}
        />
      </Footer>
    </>
  );
}

export function AwayScreen() {
  const config = useConfigQuery();
  return (
    <Screen title="Away">
      {config.data ? <AwayForm today={config.data.today} /> : <QueryFallback query={config} />}
    </Screen>
  );
}
