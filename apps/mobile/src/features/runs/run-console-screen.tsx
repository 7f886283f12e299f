import type { Manifest } from '@shuttle/domain/contract/runs';
import { canTransitionRun } from '@shuttle/domain/state-machines';
import { formatDate } from '@shuttle/domain/format';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useHasPassed } from '../../api/server-clock';
import { navigateBack } from '../../navigation/navigate';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { FlapFigure, LabelledFigure, Status } from '../../ui/figures';
import { Board, Row } from '../../ui/layout';
import { QueryFallback, SavedDataBanner } from '../../ui/query-state';
import { Footer, Screen, ScrollArea } from '../../ui/screen';
import { Detail, ErrorText, Label } from '../../ui/text';
import { ActiveRun } from './active-run';
import { startRun } from './driver-actions';
import { LocationAccessBanner } from './location-banners';
import { QueueBanners } from './queue-banners';
import { useManifest } from './run-queries';
import { RUN_STATUS_STYLES } from './run-status';
import { StopSection } from './stop-section';

/** A run before its start or after its end. */
function RunOverview({ manifest }: { manifest: Manifest }) {
  const isStartOpen = useHasPassed(manifest.start_opens_at);
  const start = useMutation({ mutationFn: () => startRun(manifest.id) });

  return (
    <>
      {/* A refused start returns to the top, where its banner is. */}
      <ScrollArea key={start.data}>
        <LocationAccessBanner access={start.data} />
        <Board padded style={{ paddingTop: 8 }}>
          <Row spread>
            <Label tone="text">{formatDate(manifest.date)}</Label>
            <Status {...RUN_STATUS_STYLES[manifest.status]} />
          </Row>
          <FlapFigure value={manifest.depart_time} />
          <Row gap={32} wrap>
            <LabelledFigure label="Passengers" value={String(manifest.passengers.length)} />
            <LabelledFigure label="Van" value={manifest.vehicle_plate ?? 'Not set'} />
          </Row>
        </Board>
        <QueueBanners />
        {manifest.stops.map((stop) => (
          <StopSection key={stop.id} manifest={manifest} stop={stop} />
        ))}
      </ScrollArea>
      <Footer>
        {canTransitionRun(manifest.status, 'start') ? (
          <>
            {!isStartOpen && <Detail>{`You can start from ${manifest.start_opens_time}.`}</Detail>}
            <ErrorText message={start.error?.message} />
            <Button
              variant="primary"
              label="Start run"
              isDisabled={!isStartOpen}
              isBusy={start.isPending}
              onPress={start.mutate}
            />
          </>
        ) : (
          <Button variant="primary" label="Back to today's runs" onPress={navigateBack} />
        )}
      </Footer>
    </>
  );
}

export function RunConsoleScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { query, manifest } = useManifest(id);

  function renderContent() {
    if (manifest === undefined) return <QueryFallback query={query} />;
    if (manifest === null) {
      return (
        <EmptyState icon="van" title="This run is no longer yours">
          <Button label="Back to today's runs" onPress={navigateBack} />
        </EmptyState>
      );
    }
    return canTransitionRun(manifest.status, 'finish') ? (
      <ActiveRun manifest={manifest} />
    ) : (
      <RunOverview manifest={manifest} />
    );
  }

  return (
    <Screen title={manifest?.route_name ?? 'Run'}>
      <SavedDataBanner query={query} />
      {renderContent()}
    </Screen>
  );
}
