import {
  changeStandingDays,
  endStanding,
  resumeStanding,
  type StandingReservation,
} from '@shuttle/domain/contract/commute';
import { formatMoney } from '@shuttle/domain/money';
import { formatStops, formatWeekdays } from '@shuttle/domain/format';
import { router } from 'expo-router';
import { useState } from 'react';
import { useApiMutation } from '../../api/queries';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { WeekdayChips } from '../../ui/chip';
import { Column, Row } from '../../ui/layout';
import { ScrollArea } from '../../ui/screen';
import { ConfirmSheet, Sheet } from '../../ui/sheet';
import { Detail, ErrorText } from '../../ui/text';
import { TimetableRow } from '../../ui/timetable-row';
import { openSearch } from '../routes/search-draft';

type Props = { standing: StandingReservation };
type SheetProps = Props & { onClose: () => void };

function PauseBanner({ standing }: Props) {
  const resumption = useApiMutation(resumeStanding, 'bookings');
  if (!standing.pause_reason) return null;

  const price = formatMoney(standing.price_cents, standing.currency);
  const oldPrice = formatMoney(standing.accepted_price_cents, standing.currency);
  const resumeBooking = () =>
    resumption.mutate({
      params: { id: standing.id },
      body: { expected_price_cents: standing.price_cents },
    });
  const { title, ...action } = {
    blocked: {
      title: 'Paused until your failed payment is settled',
      label: 'Update card',
      onPress: () => router.push('/payment'),
    },
    no_shows: {
      title: 'Paused after three missed trips in a row',
      label: `Resume at ${price} a trip`,
      onPress: resumeBooking,
    },
    price_rise: {
      title: `Paused: the price rose from ${oldPrice}`,
      label: `Accept ${price} a trip`,
      onPress: resumeBooking,
    },
    not_running: {
      title: 'Paused: this van no longer serves your stops',
      label: 'Find another route',
      onPress: openSearch,
    },
  }[standing.pause_reason];

  return (
    <Banner title={title}>
      <ErrorText message={resumption.error?.message} />
      <Button variant="primary" isBusy={resumption.isPending} {...action} />
    </Banner>
  );
}

function ChangeDaysSheet({ standing, onClose }: SheetProps) {
  const [weekdays, setWeekdays] = useState(standing.weekdays);
  const change = useApiMutation(changeStandingDays, 'bookings');
  const issue = changeStandingDays.body.safeParse({ weekdays }).error?.issues[0];
  return (
    <Sheet title="Change days" onClose={onClose}>
      <ScrollArea>
        <Column padded>
          <WeekdayChips
            value={weekdays}
            onChange={setWeekdays}
            runningDays={standing.schedule_weekdays}
            error={(issue ?? change.error)?.message}
          />
          <Detail>
            New days are booked now. Trips on days that you drop are cancelled, while that is still
            free.
          </Detail>
          <Button
            variant="primary"
            label="Save days"
            isDisabled={issue !== undefined}
            isBusy={change.isPending}
            onPress={() =>
              change.mutate(
                { params: { id: standing.id }, body: { weekdays } },
                { onSuccess: onClose },
              )
            }
          />
        </Column>
      </ScrollArea>
    </Sheet>
  );
}

function EndSheet({ standing, onClose }: SheetProps) {
  const ending = useApiMutation(endStanding, 'bookings');
  const buildAction = (label: string, cancel_trips: boolean) => ({
    label,
    isBusy: ending.isPending && ending.variables.body.cancel_trips === cancel_trips,
    onPress: () => ending.mutate({ params: { id: standing.id }, body: { cancel_trips } }),
  });
  return (
    <ConfirmSheet
      title="Stop keeping this seat?"
      message="We will book no new dates. What about the trips that are already booked?"
      error={ending.error}
      actions={[
        buildAction('Stop, and keep those trips', false),
        { ...buildAction('Stop, and cancel those trips', true), variant: 'danger' },
      ]}
      onClose={onClose}
    />
  );
}

export function StandingReservationPanel({ standing }: Props) {
  const [openSheet, setOpenSheet] = useState<'days' | 'end' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <Column role="group" aria-label={`${standing.pickup_time}, ${formatStops(standing)}`} gap={0}>
      <TimetableRow
        time={standing.pickup_time}
        title={formatWeekdays(standing.weekdays)}
        figure={formatMoney(standing.price_cents, standing.currency)}
        detail={formatStops(standing)}
        status={
          standing.pause_reason
            ? { label: 'Paused', tone: 'accent' }
            : { label: 'Booking 8 weeks ahead', tone: 'positive' }
        }
      >
        <Row gap={24} wrap style={{ rowGap: 0 }}>
          <Button variant="link" label="Change days" onPress={() => setOpenSheet('days')} />
          <Button variant="link" label="Stop" onPress={() => setOpenSheet('end')} />
        </Row>
      </TimetableRow>
      <PauseBanner standing={standing} />
      {openSheet === 'days' && <ChangeDaysSheet standing={standing} onClose={closeSheet} />}
      {openSheet === 'end' && <EndSheet standing={standing} onClose={closeSheet} />}
    </Column>
  );
}
