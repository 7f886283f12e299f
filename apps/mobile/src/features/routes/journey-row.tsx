import type { Journey } from '@shuttle/domain/contract/routes';
import { formatMoney } from '@shuttle/domain/money';
import { toMinuteOfDay } from '@shuttle/domain/time-of-day';
import { router } from 'expo-router';
import { Pressable, StyleSheet, type PressableStateCallbackType } from 'react-native';
import { TimeTile } from '../../ui/figures';
import { Column, Row, Rule } from '../../ui/layout';
import { Detail, Label, Text } from '../../ui/text';
import { MARGIN, MIN_TARGET } from '../../ui/theme';
import { useSearchDraft } from './search-draft';

const WORKING_DAY_MINUTES = 9 * 60;

/** The first departure or, for a return trip, the one nearest the end of a working day. */
function getDefaultScheduleId({ departures }: Journey): string | undefined {
  const { returnPlan } = useSearchDraft.getState();
  const targetMinute = returnPlan
    ? toMinuteOfDay(returnPlan.outbound_time) + WORKING_DAY_MINUTES
    : 0;
  const getGap = (departure: { pickup_time: string }) =>
    Math.abs(toMinuteOfDay(departure.pickup_time) - targetMinute);
  return [...departures].sort((first, second) => getGap(first) - getGap(second))[0]?.schedule_id;
}

function openRoute(journey: Journey, schedule = getDefaultScheduleId(journey)): void {
  const params = {
    id: journey.route_id,
    schedule,
    pickup: journey.pickup_stop_id,
    dropoff: journey.dropoff_stop_id,
  };
  router.push({ pathname: '/route/[id]', params });
}

function StopLine({
  label,
  name,
  walkMeters,
}: {
  label: string;
  name: string;
  walkMeters: number;
}) {
  return (
    <Row spread>
      <Text>
        <Detail>{label} </Detail>
        <Text variant="strong">{name}</Text>
      </Text>
      {walkMeters >= 10 && <Detail>{`${Math.round(walkMeters / 10) * 10} m walk`}</Detail>}
    </Row>
  );
}

function getPressedStyle({ pressed }: PressableStateCallbackType) {
  return [styles.target, pressed && styles.pressed];
}

export function JourneyRow({ journey }: { journey: Journey }) {
  return (
    <>
      <Column gap={2} style={styles.container}>
        <Pressable role="button" onPress={() => openRoute(journey)} style={getPressedStyle}>
          <Row spread>
            <Label tone="accent">{journey.route_name}</Label>
            <Text variant="largeFigure">{formatMoney(journey.price_cents, journey.currency)}</Text>
          </Row>
          <StopLine
            label="From"
            name={journey.pickup_name}
            walkMeters={journey.pickup_walk_meters}
          />
          <StopLine
            label="To"
            name={journey.dropoff_name}
            walkMeters={journey.dropoff_walk_meters}
          />
          <Detail>{`${journey.duration_min} min · ${journey.km} km`}</Detail>
        </Pressable>
        <Row wrap style={styles.times}>
          {journey.departures.map(({ schedule_id, pickup_time }) => (
            <Pressable
              key={schedule_id}
              role="button"
              aria-label={`Pickup at ${pickup_time}`}
              onPress={() => openRoute(journey, schedule_id)}
              style={getPressedStyle}
            >
              <TimeTile time={pickup_time} />
            </Pressable>
          ))}
        </Row>
      </Column>
      <Rule />
    </>
  );
}

const styles = StyleSheet.create({
  container: { padding: MARGIN, paddingBottom: 8 },
  target: { minHeight: MIN_TARGET, justifyContent: 'center', gap: 2 },
  pressed: { opacity: 0.6 },
  times: { columnGap: 8, rowGap: 0 },
});
