import type { Manifest, RunStop } from '@shuttle/domain/contract/runs';
import { formatCount } from '@shuttle/domain/format';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useState, type ReactNode } from 'react';
import { useHasPassed } from '../../api/server-clock';
import { openDirections } from '../../platform/directions';
import { Button } from '../../ui/button';
import { FlapFigure } from '../../ui/figures';
import { Board, Column, Row, SectionHeading } from '../../ui/layout';
import { Footer, ScrollArea } from '../../ui/screen';
import { ConfirmSheet } from '../../ui/sheet';
import { Label, Text } from '../../ui/text';
import { LARGE_TARGET } from '../../ui/theme';
import { finishRun } from './driver-actions';
import { UploadGapBanner } from './location-banners';
import { QueueBanners } from './queue-banners';
import { ScannerSheet } from './scanner-sheet';
import { setNextStopIndex, useNextStopIndex } from './stop-progress';
import { listStopPassengers, StopSection } from './stop-section';

type Props = { manifest: Manifest };

function useScreenKeptAwake(): void {
  useEffect(() => {
    // A browser may refuse, for example on a low battery.
    const activation = activateKeepAwakeAsync().then(
      () => true,
      () => false,
    );
    return () => void activation.then((isActive) => (isActive ? deactivateKeepAwake() : undefined));
  }, []);
}

function NextStopBoard({
  manifest,
  stop,
  onLeave,
}: Props & { stop: RunStop; onLeave?: () => void }) {
  const { boarding, summary } = listStopPassengers({ manifest, stop });
  const isEarly = !useHasPassed(stop.scheduled_at);
  const isRiderExpected = boarding.some(
    (passenger) => passenger.status === 'confirmed' && !passenger.is_not_coming,
  );

  return (
    <Board role="region" aria-label="Next stop" padded style={{ paddingTop: 8 }}>
      <Column gap={2}>
        <Label>{`${onLeave ? 'Next stop' : 'Last stop'} · ${summary}`}</Label>
        <Text variant="title">{stop.name}</Text>
      </Column>
      <FlapFigure value={stop.scheduled_time} />
      {isEarly && isRiderExpected && (
        <Text variant="title" tone="accent">{`Wait until ${stop.scheduled_time}`}</Text>
      )}
      <Row gap={8} wrap style={{ minHeight: LARGE_TARGET, alignContent: 'stretch' }}>
        <Button grow icon="navigate" label="Directions" onPress={() => openDirections(stop)} />
        {onLeave && <Button grow icon="next" label="Leave stop" onPress={onLeave} />}
      </Row>
    </Board>
  );
}

function FinishSheet({ manifest, onClose }: Props & { onClose: () => void }) {
  const boardedCount = manifest.passengers.filter(
    (passenger) => passenger.status === 'boarded',
  ).length;
  const unmarkedNames = manifest.passengers
    .filter((passenger) => passenger.status === 'confirmed')
    .map(({ name }) => name);
  const paragraphs = [
    `${formatCount(boardedCount, 'rider')} boarded and will be charged. Location sharing stops.`,
  ];
  if (unmarkedNames.length > 0)
    paragraphs.push(`Not marked, and counted as no-show: ${unmarkedNames.join(', ')}.`);

  return (
    <ConfirmSheet
      title="Finish this run?"
      message={paragraphs.join('\n\n')}
      actions={[{ label: 'Finish run', variant: 'primary', onPress: () => finishRun(manifest.id) }]}
      onClose={onClose}
    />
  );
}

type StopGroupProps = Props & { title: string; stops: RunStop[]; headingAction?: ReactNode };

function StopGroup({ manifest, title, stops, headingAction }: StopGroupProps) {
  if (stops.length === 0) return null;
  return (
    <>
      <SectionHeading title={title}>{headingAction}</SectionHeading>
      {stops.map((stop) => (
        <StopSection key={stop.id} manifest={manifest} stop={stop} />
      ))}
    </>
  );
}

export function ActiveRun({ manifest }: Props) {
  const [openSheet, setOpenSheet] = useState<'scanner' | 'finish' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const nextIndex = useNextStopIndex(manifest);
  const nextStop = manifest.stops[nextIndex];
  const isLastStop = nextIndex === manifest.stops.length - 1;
  useScreenKeptAwake();

  return (
    <>
      <ScrollArea>
        <QueueBanners />
        <UploadGapBanner run={manifest} />
        {nextStop && (
          <>
            <NextStopBoard
              manifest={manifest}
              stop={nextStop}
              onLeave={isLastStop ? undefined : () => setNextStopIndex(manifest.id, nextIndex + 1)}
            />
            <StopSection manifest={manifest} stop={nextStop} isNextStop />
          </>
        )}

        <StopGroup manifest={manifest} title="Then" stops={manifest.stops.slice(nextIndex + 1)} />
        <StopGroup
          manifest={manifest}
          title="Earlier stops"
          stops={manifest.stops.slice(0, nextIndex)}
          headingAction={
            <Button
              variant="link"
              icon="undo"
              label="Previous stop"
              onPress={() => setNextStopIndex(manifest.id, nextIndex - 1)}
            />
          }
        />
      </ScrollArea>
      <Footer>
        <Row gap={8} wrap>
          <Button
            grow
            variant={isLastStop ? 'primary' : 'secondary'}
            label="Finish run"
            onPress={() => setOpenSheet('finish')}
          />
          <Button
            grow
            variant={isLastStop ? 'secondary' : 'primary'}
            icon="scan"
            label="Scan tickets"
            onPress={() => setOpenSheet('scanner')}
          />
        </Row>
      </Footer>
      {openSheet === 'scanner' && <ScannerSheet manifest={manifest} onClose={closeSheet} />}
      {openSheet === 'finish' && <FinishSheet manifest={manifest} onClose={closeSheet} />}
    </>
  );
}
