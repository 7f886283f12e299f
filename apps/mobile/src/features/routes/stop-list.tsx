import type { Stop } from '@shuttle/domain/contract/routes';
import { addMinutes } from '@shuttle/domain/time-of-day';
import { useState } from 'react';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { ScrollArea } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { TimetableRow } from '../../ui/timetable-row';

export type StopPair = { pickup: Stop; dropoff: Stop };

type Props = StopPair & { stops: Stop[]; departTime: string; onChange: (pair: StopPair) => void };

/** The timetable. Tapping a stop makes it the pickup or the drop-off. */
export function StopList({ stops, departTime, pickup, dropoff, onChange }: Props) {
  const [tappedStop, setTappedStop] = useState<Stop | null>(null);
  const isBefore = (first: Stop, second: Stop) => stops.indexOf(first) < stops.indexOf(second);

  function choosePair(pair: StopPair) {
    onChange(pair);
    setTappedStop(null);
  }

  return (
    <>
      {stops.map((stop) => {
        const isChosen = stop === pickup || stop === dropoff;
        return (
          <TimetableRow
            key={stop.id}
            time={addMinutes(departTime, stop.offset_min)}
            title={stop.name}
            isInactive={!isChosen}
            status={
              isChosen
                ? { label: stop === pickup ? 'Get on' : 'Get off', tone: 'accent' }
                : undefined
            }
            onPress={isChosen ? undefined : () => setTappedStop(stop)}
          />
        );
      })}
      {tappedStop && (
        <Sheet title={tappedStop.name} onClose={() => setTappedStop(null)}>
          <ScrollArea>
            <Column padded>
              <Button
                label="Get on here"
                isDisabled={!tappedStop.pickup_allowed || !isBefore(tappedStop, dropoff)}
                onPress={() => choosePair({ pickup: tappedStop, dropoff })}
              />
              <Button
                label="Get off here"
                isDisabled={!tappedStop.dropoff_allowed || !isBefore(pickup, tappedStop)}
                onPress={() => choosePair({ pickup, dropoff: tappedStop })}
              />
            </Column>
          </ScrollArea>
        </Sheet>
      )}
    </>
  );
}
