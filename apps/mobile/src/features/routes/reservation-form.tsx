import { getWeekday } from '@shuttle/domain/calendar-date';
import { reservationDates } from '@shuttle/domain/contract/bookings';
import type { Availability, Route, Schedule } from '@shuttle/domain/contract/routes';
import { formatMoney } from '@shuttle/domain/money';
import { calculateFare } from '@shuttle/domain/price';
import { formatCount, formatDate } from '@shuttle/domain/format';
import { addMinutes } from '@shuttle/domain/time-of-day';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '../../ui/button';
import { Chip, WeekdayChips } from '../../ui/chip';
import { DateRangeFields } from '../../ui/date-range-fields';
import { Column, Row, Rule, SectionHeading } from '../../ui/layout';
import { SwitchRow } from '../../ui/list-row';
import { QueryFallback, type QueryState } from '../../ui/query-state';
import { Footer, ScrollArea } from '../../ui/screen';
import { Detail, ErrorText, Label, Text } from '../../ui/text';
import { useReserve } from '../bookings/use-reserve';
import { PaymentBanner } from '../payments/payment-banner';
import { DateGrid } from './date-grid';
import {
  extendKeptSeat,
  getInitialChoices,
  getRunningDays,
  type Choices,
} from './reservation-choices';
import { RouteOverview } from './route-overview';
import { StopList, type StopPair } from './stop-list';

type Props = StopPair & {
  route: Route;
  schedule: Schedule;
  availability: Availability;
  /** Set while `availability` is still that of the previously chosen departure. */
  pendingQuery?: QueryState;
  requestedDays?: number[];
};

/** Names a single full date. Several are counted here, and marked in the date grid. */
function describeSelection(seatCount: number, [fullDate, ...otherFullDates]: string[]): string {
  const trips = formatCount(seatCount, 'trip');
  if (!fullDate) return trips;
  return `${trips} · ${otherFullDates.length > 0 ? otherFullDates.length + 1 : formatDate(fullDate)} full`;
}

function DepartureChips({ route, schedule, pickup }: Props) {
  return (
    <Column gap={6}>
      <Label>Pickup time</Label>
      <Row role="radiogroup" aria-label="Pickup time" gap={6} wrap>
        {route.schedules.map(({ id, depart_time }) => (
          <Chip
            key={id}
            role="radio"
            label={addMinutes(depart_time, pickup.offset_min)}
            isSelected={id === schedule.id}
            onPress={() => router.setParams({ schedule: id })}
          />
        ))}
      </Row>
    </Column>
  );
}

export function ReservationForm(props: Props) {
  const { route, schedule, pickup, dropoff, availability, pendingQuery } = props;
  const [entered, setEntered] = useState(() => getInitialChoices(props));
  const changeChoices = (changes: Partial<Choices>) => setEntered({ ...entered, ...changes });
  const choices = extendKeptSeat(entered, availability.today);
  const reservation = useReserve();

  const fare = calculateFare(pickup, dropoff, route.rate_cents_per_km);
  const issue = reservationDates.safeParse(choices).error?.issues[0];
  const isWeekdayIssue = issue?.path[0] === 'weekdays';
  const dates = availability.dates.filter(
    ({ date }) =>
      date >= choices.start_date &&
      date <= choices.end_date &&
      choices.weekdays.includes(getWeekday(date)),
  );
  const bookableDates = dates.filter((date) => !date.skip_reason);
  const fullDates = bookableDates.filter((date) => date.seats_left === 0).map(({ date }) => date);
  const seatCount = bookableDates.length - fullDates.length;

  function submitReservation() {
    const stopIds = { pickup_stop_id: pickup.id, dropoff_stop_id: dropoff.id };
    reservation.sendReservation(
      { ...choices, ...stopIds, schedule_id: schedule.id, expected_price_cents: fare.price_cents },
      { pickup, dropoff },
    );
  }

  return (
    <>
      <ScrollArea>
        <PaymentBanner />
        <RouteOverview
          {...props}
          departTime={schedule.depart_time}
          fare={fare}
          punctuality={availability.punctuality}
        />
        <Column padded gap={16}>
          <DepartureChips {...props} />
          <WeekdayChips
            value={choices.weekdays}
            runningDays={getRunningDays(props)}
            onChange={(weekdays) => changeChoices({ weekdays })}
            error={isWeekdayIssue ? issue.message : undefined}
          />
          <DateRangeFields
            value={choices}
            minDate={availability.today}
            onChange={changeChoices}
            error={isWeekdayIssue ? undefined : issue?.message}
          />
        </Column>
        <Rule />
        <SwitchRow
          title="Keep my seat"
          detail="Always stay booked 8 weeks ahead, at this price. Stop any time."
          isOn={choices.keep_seat}
          onChange={(keep_seat) => changeChoices({ keep_seat })}
        />
        <SectionHeading title="Seats left" />
        {pendingQuery ? <QueryFallback query={pendingQuery} /> : <DateGrid dates={dates} />}
        <SectionHeading title="All stops · tap one to change yours" />
        <StopList
          stops={route.stops}
          departTime={schedule.depart_time}
          pickup={pickup}
          dropoff={dropoff}
          onChange={(pair) =>
            router.setParams({ pickup: pair.pickup.id, dropoff: pair.dropoff.id })
          }
        />
      </ScrollArea>
      <Footer>
        <ErrorText message={pendingQuery?.error?.message ?? reservation.errorMessage} />
        <Row spread aria-live="polite">
          <Detail tone="text">
            {pendingQuery ? 'Checking seats…' : describeSelection(seatCount, fullDates)}
          </Detail>
          <Text variant="figure">{`${formatMoney(seatCount * fare.price_cents, route.currency)} total`}</Text>
        </Row>
        <Button
          variant="primary"
          label="Reserve"
          isDisabled={Boolean(issue ?? pendingQuery) || reservation.isBlocked}
          isBusy={reservation.isPending}
          onPress={submitReservation}
        />
      </Footer>
    </>
  );
}
