import type { Trip } from '@shuttle/domain/contract/bookings';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

function StopTime({ label, time, name }: { label: string; time: string; name: string }) {
  return (
    <Row
      accessible
      role="group"
      aria-label={`${label} at ${time}, ${name}`}
      wrap
      style={styles.row}
    >
      <Text variant="figure" tone="accent">
        {time}
      </Text>
      <Text variant="strong" style={styles.name}>
        {name}
      </Text>
    </Row>
  );
}

export function StopTimes(
  trip: Pick<Trip, 'pickup_time' | 'pickup_name' | 'dropoff_time' | 'dropoff_name'>,
) {
  return (
    <Column gap={4}>
      <StopTime label="Pickup" time={trip.pickup_time} name={trip.pickup_name} />
      <StopTime label="Drop-off" time={trip.dropoff_time} name={trip.dropoff_name} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'baseline', rowGap: 0 },
  name: { flexGrow: 1, flexBasis: 190 },
});
