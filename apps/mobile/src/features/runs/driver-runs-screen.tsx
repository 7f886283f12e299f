import type { Run } from '@shuttle/domain/contract/runs';
import { formatCount, formatDate } from '@shuttle/domain/format';
import { router } from 'expo-router';
import { Button, IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { SectionHeading } from '../../ui/layout';
import { QueryList } from '../../ui/query-list';
import { Screen } from '../../ui/screen';
import { TimetableRow } from '../../ui/timetable-row';
import { InboxButton } from '../notices/inbox-button';
import { QueueBanners } from './queue-banners';
import { useRuns } from './run-queries';
import { RUN_STATUS_STYLES } from './run-status';

function renderRun(run: Run, previous: Run | undefined) {
  return (
    <>
      {run.date !== previous?.date && <SectionHeading title={formatDate(run.date)} />}
      <TimetableRow
        time={run.depart_time}
        isInactive={run.status === 'finished' || run.status === 'cancelled'}
        title={run.route_name}
        detail={[formatCount(run.passenger_count, 'passenger'), run.vehicle_plate]
          .filter(Boolean)
          .join(' · Van ')}
        status={RUN_STATUS_STYLES[run.status]}
        onPress={() => router.push(`/driver/run/${run.id}`)}
      />
    </>
  );
}

export function DriverRunsScreen() {
  const { query, runs } = useRuns();
  const headerActions = (
    <>
      <InboxButton />
      <IconButton icon="profile" label="Profile" onPress={() => router.push('/driver/profile')} />
    </>
  );
  return (
    <Screen kind="root" title="Today's runs" headerActions={headerActions}>
      <QueryList
        query={query}
        items={runs}
        renderItem={renderRun}
        header={<QueueBanners />}
        emptyState={
          <EmptyState
            icon="van"
            title="No runs today"
            detail="A run appears here once the operator gives it to you."
          >
            <Button label="Check again" isBusy={query.isFetching} onPress={query.refetch} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
