import type { Availability, Route } from '@shuttle/domain/contract/routes';
import { formatMoney } from '@shuttle/domain/money';
import type { Fare } from '@shuttle/domain/price';
import { addMinutes } from '@shuttle/domain/time-of-day';
import { StyleSheet } from 'react-native';
import { LabelledFigure } from '../../ui/figures';
import { Board, Column, Row, Rule } from '../../ui/layout';
import { LabelMarker, MapPanel } from '../../ui/map';
import { Detail, Label } from '../../ui/text';
import { StopTimes } from '../bookings/stop-times';
import { useRouteLine } from './route-queries';
import type { StopPair } from './stop-list';

type Props = StopPair & {
  route: Route;
  departTime: string;
  fare: Fare;
  punctuality: Availability['punctuality'];
};

export function RouteOverview({ route, pickup, dropoff, departTime, fare, punctuality }: Props) {
  const line = useRouteLine(route);
  const records = [pickup, dropoff].flatMap((stop) =>
    punctuality
      .filter((record) => record.stop_id === stop.id)
      .map((record) => ({ ...record, name: stop.name })),
  );

  return (
    <>
      <MapPanel
        style={styles.map}
        framedPoints={line.points}
        line={line.points}
        stops={route.stops}
        unavailableText="The map is not available. The stops are listed below."
      >
        <LabelMarker point={pickup} label="On" />
        <LabelMarker point={dropoff} label="Off" />
      </MapPanel>
      <Board padded>
        <StopTimes
          pickup_name={pickup.name}
          pickup_time={addMinutes(departTime, pickup.offset_min)}
          dropoff_name={dropoff.name}
          dropoff_time={addMinutes(departTime, dropoff.offset_min)}
        />
        <Rule />
        <Row spread>
          <LabelledFigure label="Distance" value={`${fare.km} km`} />
          <LabelledFigure
            label="Per km"
            value={formatMoney(route.rate_cents_per_km, route.currency)}
          />
          <LabelledFigure label="Per trip" value={formatMoney(fare.price_cents, route.currency)} />
        </Row>
        {records.length > 0 && (
          <Column gap={2}>
            <Label>Runs within 5 min of the timetable</Label>
            {records.map((record) => (
              <Row key={record.stop_id} accessible spread>
                <Detail>{record.name}</Detail>
                <Detail tone="text">{`${record.on_time_count} of the last ${record.run_count}`}</Detail>
              </Row>
            ))}
          </Column>
        )}
      </Board>
    </>
  );
}

const styles = StyleSheet.create({ map: { height: 180 } });
