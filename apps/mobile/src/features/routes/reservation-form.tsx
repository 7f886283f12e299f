import { addDays, getWeekday } from '@shuttle/domain/calendar-date';
import { MAX_RESERVATION_DAYS, reservationDates } from '@shuttle/domain/contract/bookings';
import type { Availability, Route, Schedule } from '@shuttle/domain/contract/routes';
import { formatMoney } from '@shuttle/domain/money';
import { calculateFare } from '@shuttle/domain/price';
import { formatCount, formatDate } from '@shuttle/domain/format';
import { addMinutes } from '@shuttle/domain/time-of-day';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '../../ui/button';
import { Chip, WeekdayChips, WORKING_DAYS } from '../../ui/chip';
import { DateRangeFields } from '../../ui/date-range-fields';
import { Column, Row, Rule, SectionHeading } from '../../ui/layout';
import { SwitchRow } from '../../ui/list-row';
import { Footer, ScrollArea } from '../../ui/screen';
import { Detail, ErrorText, Label, Text } from '../../ui/text';
import { useReserve } from '../bookings/use-reserve';
import { PaymentBanner } from '../payments/payment-banner';
import { DateGrid } from './date-grid';
import { RouteOverview } from './route-overview';
import { useSearchDraft } from './search-draft';
import { StopList, type StopPair } from './stop-list';

const DEFAULT_SPAN_DAYS = 14;

type Props = StopPair & {
  route: Route;
  schedule: Schedule;
  availability: Availability;
  requestedDays?: number[];
};

function getRunningDays({ schedule, availability }: Props): number[] {
  const runDays = availability.dates
    .filter((date) => date.skip_reason !== 'not_running')
    .map(({ date }) => getWeekday(date));
  return [1, 2, 3, 4, 5, 6, 7].filter(
    (day) => schedule.weekdays.includes(day) || runDays.includes(day),
  );
}

function getInitialChoices(props: Props) {
  const { today } = props.availability;
  const returnPlan = props.requestedDays ? null : useSearchDraft.getState().returnPlan;
  const runningDays = getRunningDays(props);
  const preferredDays = props.requestedDays ?? returnPlan?.weekdays ?? WORKING_DAYS;
  const weekdays = runningDays.filter((day) => preferredDays.includes(day));
  return {
    weekdays: weekdays.length > 0 ? weekdays : runningDays,
    start_date: returnPlan?.start_date ?? today,
    end_date: returnPlan?.end_date ?? addDays(today, DEFAULT_SPAN_DAYS - 1),
    keep_seat: returnPlan?.keep_seat ?? false,
  };
}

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
  const { route, schedule, pickup, dropoff, availability } = props;
  const [choices, setChoices] = useState(() => getInitialChoices(props));
  const changeChoices = (changes: Partial<typeof choices>) =>
    setChoices({ ...choices, ...changes });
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

  /** A kept seat books eight weeks at once, so the dates and the total must show them all. */
  function changeKeepSeat(keep_seat: boolean) {
    const lastKeptDate = addDays(availability.today, MAX_RESERVATION_DAYS - 1);
    const isExtended = keep_seat && choices.end_date < lastKeptDate;
    changeChoices({ keep_seat, end_date: isExtended ? lastKeptDate : choices.end_date });
  }

  function submitReservation() {
    const stopIds = { pickup_stop_id: pickup.id, dropoff_stop_id: dropoff.id };
    reservation.reserve(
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
          onChange={changeKeepSeat}
        />
        <SectionHeading title="Seats left" />
        <DateGrid dates={dates} />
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
        <ErrorText message={reservation.errorMessage} />
        <Row spread aria-live="polite">
          <Detail tone="text">{describeSelection(seatCount, fullDates)}</Detail>
          <Text variant="figure">{`${formatMoney(seatCount * fare.price_cents, route.currency)} total`}</Text>
        </Row>
        <Button
          variant="primary"
          label="Reserve"
          isDisabled={issue !== undefined || reservation.isBlocked}
          isBusy={reservation.isPending}
          onPress={submitReservation}
        />
      </Footer>
    </>
  );
}
